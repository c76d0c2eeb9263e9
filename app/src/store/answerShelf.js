import AsyncStorage from '@react-native-async-storage/async-storage';

// Raise the version when an answer changes shape. Answers of another version are never read, and age out.
const PREFIX = 'answer/1/';
const INDEX_KEY = 'answers';
// Android allows 6 MB in all and a browser about 5, and drafts need their share.
const MAX_CHARACTERS = 1_000_000;

const readJson = async key => {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    return null;
  }
};

/**
 * The server's answers on the phone's storage, one key each, the oldest making room for the newest. It is only a
 * cache, so whatever cannot be read or written is passed over.
 */
export const createAnswerShelf = () => {
  let writing = Promise.resolve();

  // The index lists [key, size] from oldest to newest.
  const changeIndex = change => {
    writing = writing
      .then(async () => {
        const stored = await readJson(INDEX_KEY);
        const index = await change(
          Array.isArray(stored) ? stored.filter(Array.isArray) : [],
        );
        await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index));
      })
      .catch(() => {});
  };

  const put = (name, answer) =>
    changeIndex(async before => {
      const [key, text] = [PREFIX + name, JSON.stringify(answer)];
      const index = [
        ...before.filter(([other]) => other !== key),
        [key, text.length],
      ];
      let total = index.reduce((sum, [, size]) => sum + size, 0);
      while (total > MAX_CHARACTERS && index.length > 1) {
        const [oldest, size] = index.shift();
        total -= size;
        await AsyncStorage.removeItem(oldest);
      }
      await AsyncStorage.setItem(key, text);
      return index;
    });

  const remove = isUnwanted =>
    changeIndex(async index => {
      const keys = await AsyncStorage.getAllKeys();
      const unwanted = keys.filter(
        key => key.startsWith(PREFIX) && isUnwanted(key.slice(PREFIX.length)),
      );
      await Promise.all(unwanted.map(key => AsyncStorage.removeItem(key)));
      return index.filter(([key]) => !unwanted.includes(key));
    });

  // A read waits for the changes before it, so that what was removed stays removed.
  const get = name => writing.then(() => readJson(PREFIX + name));

  return { get, put, remove };
};
