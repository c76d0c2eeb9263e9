import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room above a field for its label.
const MARGIN = 48;

export const RevealContext = createContext(() => {});

/** Returns `reveal(view)`, which scrolls the page that holds the view until it shows. */
export const useReveal = () => useContext(RevealContext);

/** The page's side of `useReveal`. It also keeps the field being typed in above the keyboard. */
export const useRevealer = () => {
  const scroller = useRef(null);
  const content = useRef(null);
  const frame = useRef(null);

  // Of several fields that ask at once, the first is the highest.
  const reveal = useCallback(view => {
    frame.current ??= requestAnimationFrame(() => {
      frame.current = null;
      if (!content.current) return;
      view?.measureLayout(
        content.current,
        (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN) }),
        () => {},
      );
    });
  }, []);

  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => {
      keyboard.remove();
      cancelAnimationFrame(frame.current);
      frame.current = null;
    };
  }, [reveal]);

  return { scroller, content, reveal };
};
