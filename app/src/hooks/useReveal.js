import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SPACE } from '../theme';

const createRevealer = () => {
  const scroller = { current: null };
  const content = { current: null };
  let frame = null;
  let followed = null;

  // Of several fields that ask at once, the first is the highest.
  const scrollTo = view => {
    frame ??= requestAnimationFrame(() => {
      frame = null;
      if (!content.current) return;
      view.measureLayout(
        content.current,
        (_x, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - SPACE.gap) }),
        () => {},
      );
    });
  };

  const clearKeyboard = () => {
    if (followed && Keyboard.isVisible()) scrollTo(followed);
  };

  return {
    scroller,
    content,
    clearKeyboard,
    reveal: view => {
      followed = null;
      scrollTo(view);
    },
    follow: view => {
      followed = view;
      clearKeyboard();
      return () => {
        if (followed === view) followed = null;
      };
    },
  };
};

export const RevealContext = createContext(createRevealer());

/**
 * `reveal(view)` scrolls the Scroller that holds the view until it shows. `follow(view)` keeps it above the keyboard,
 * and returns the function that stops doing so.
 */
export const useReveal = () => useContext(RevealContext);

/** The Scroller's side of `useReveal`. */
export const useRevealer = () => {
  const [revealer] = useState(createRevealer);
  useEffect(() => {
    const shown = Keyboard.addListener(
      'keyboardDidShow',
      revealer.clearKeyboard,
    );
    return () => shown.remove();
  }, [revealer]);
  return revealer;
};
