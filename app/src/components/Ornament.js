import { useWindowDimensions } from 'react-native';
import { useFontScale } from './scalable';

// In dp at the usual text size.
const LEAST_WIDTH = 230;

/** A picture beside text, which gives up its place when large text on a narrow screen needs the whole line. */
const Ornament = ({ children }) => {
  const isCramped = useWindowDimensions().width / useFontScale() < LEAST_WIDTH;
  return isCramped ? null : children;
};

export default Ornament;
