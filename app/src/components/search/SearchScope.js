import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';

const PAUSE_MS = 350;

const SearchContext = createContext(null);
const TextContext = createContext('');

/** `{ isOpen, setText }` of the SearchScope around. Touching its field opens a search, and null text closes it. */
export const useSearch = () => useContext(SearchContext);

export const useSearchText = () => useContext(TextContext);

/**
 * Holds the text of the SearchBar inside it, so that a letter draws again only the parts that read it. `onPause` gets
 * the text when typing stops, which makes one request to the server and not one a letter.
 */
const SearchScope = ({ onPause, children }) => {
  const [typed, setText] = useState(null);
  const [text, isOpen] = [typed ?? '', typed !== null];
  const search = useMemo(() => ({ isOpen, setText }), [isOpen]);

  const pause = useEffectEvent(() => onPause?.(text));
  useEffect(() => {
    const timer = setTimeout(() => pause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <SearchContext value={search}>
      <TextContext value={text}>{children}</TextContext>
    </SearchContext>
  );
};

export default SearchScope;
