import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { dark, light } from './palettes';

export * from './metrics';

const PALETTES = { light, dark };

/** 'light' or 'dark'. */
export const SchemeContext = createContext('light');

export const useScheme = () => useContext(SchemeContext);

export const useColors = () => PALETTES[useScheme()];

/** Turns `colors => styles` into a hook. Each scheme's sheet is made once, when first needed. */
export const themedStyles = build => {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
};
