import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { TYPE, useColors } from '../theme';
import { ScalableText } from './scalable';

// A browser gets a class for a style from a sheet, and must work out any other at each render.
const lookOf = weakMapMemoize(
  (variant, color) =>
    StyleSheet.create({ text: { ...TYPE[variant], color } }).text,
);

/** `variant` is a key of TYPE; `color` is a key of the palette, or a colour taken from it. */
const Text = ({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <ScalableText
      {...props}
      style={[
        lookOf(variant, colors[color] ?? color),
        centered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default Text;
