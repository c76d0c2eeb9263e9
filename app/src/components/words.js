import { createContext, useContext } from 'react';

/**
 * `value` holds the texts of a row that is reused for one item after another. Under it, a memoised layout shows each
 * through a Word, so that the next item changes the texts and renders no View or Text again.
 */
export const Words = createContext(null);

/** Inside a Text: the text that the Words around it have under `name`. */
export const Word = ({ name }) => useContext(Words)[name];
