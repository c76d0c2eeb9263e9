// react-native-web sets sizes in pixels. These follow the browser's font size as a phone follows the system's.
import { createContext, useContext } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

const USUAL_SIZE = 16;
const FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

// Nested text keeps the limit of the text around it.
const LimitContext = createContext(Infinity);

const scalable = Base => {
  const Scaled = ({
    allowFontScaling = true,
    maxFontSizeMultiplier,
    style,
    ...props
  }) => {
    const inherited = useContext(LimitContext);
    const limit = allowFontScaling ? (maxFontSizeMultiplier ?? inherited) : 1;
    const scale = Math.min(FONT_SCALE, limit);
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    return (
      <LimitContext value={limit}>
        <Base
          {...props}
          style={[
            styles.withinRow,
            style,
            {
              fontSize: fontSize * scale,
              lineHeight: lineHeight && lineHeight * scale,
            },
          ]}
        />
      </LimitContext>
    );
  };
  return FONT_SCALE === 1 ? Base : Scaled;
};

export const ScalableText = scalable(Text);
export const ScalableInput = scalable(TextInput);

export const useFontScale = () => FONT_SCALE;

// On a phone, text in a wrapping row is never wider than the row.
const styles = StyleSheet.create({ withinRow: { maxWidth: '100%' } });
