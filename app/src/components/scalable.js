// On a phone, text follows the system's font size by itself.
import { useWindowDimensions } from 'react-native';

export { Text as ScalableText, TextInput as ScalableInput } from 'react-native';

export const useFontScale = () => useWindowDimensions().fontScale;
