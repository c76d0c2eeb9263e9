/**
 * The phone that Jest's tests run on. A test sets what it needs and reads what the app did;
 * the mocks in ./mocks answer from here, and each test starts with a new phone.
 */
const newPhone = () => ({
  isOnline: true,
  /** Given `{ method, path }`, what befalls the app's request: 'dropped', 'replyLost', an HTTP status, or nothing. */
  fateOf: () => null,
  languages: ['es-EC'],
  /** 'unasked', 'granted' or 'denied'. */
  locationPermission: 'unasked',
  /** What the user answers to the system's prompts: 'granted' or 'denied'. */
  promptAnswer: 'granted',
  /** `{ latitude, longitude }`, or null for a phone that gets no fix. */
  position: null,
  /** What the gallery or the camera gives: paths of real files. None means cancelled. */
  photos: [],
  /** An image picker's error code, such as 'permission'. */
  photoError: null,
  /** The day, YYYY-MM-DD, chosen when a calendar opens. Null leaves it untouched. */
  chosenDay: null,
  /** The link schemes that some installed app answers. */
  linkSchemes: ['whatsapp', 'tel', 'https'],
  /** The link, or the notification, whose tap launched the app. */
  launchLink: null,
  launchNotification: null,

  /** The permissions prompted for: 'location' and 'notifications'. */
  prompts: [],
  openedLinks: [],
  sharedTexts: [],
  /** Secrets by service. */
  keychain: {},
  /** Those in the tray, as given to Notifee. */
  notifications: [],
  colorScheme: 'unspecified',
});

const listeners = new Set();

const emit = (event, value) =>
  [...listeners].forEach(entry => entry.event === event && entry.call(value));

/** For the mocks. Returns the function that stops listening. */
export const listen = (event, call) => {
  const entry = { event, call };
  listeners.add(entry);
  return () => listeners.delete(entry);
};

export const device = {
  ...newPhone(),
  setOnline: isOnline => {
    device.isOnline = isOnline;
    emit('connection');
  },
  /** 'active' or 'background'. */
  setAppState: state => emit('appState', state),
  openLink: url => emit('link', { url }),
  tapNotification: notification => emit('tap', notification),
};

export const resetDevice = () => Object.assign(device, newPhone());

/** For the mocks: shows a permission prompt and gives the user's answer. */
export const prompt = permission => {
  device.prompts.push(permission);
  return device.promptAnswer;
};
