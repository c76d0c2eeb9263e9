import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { useColors } from '../theme';

/** Always beside a text or inside a labelled control, so screen readers pass over it. */
const Icon = ({ name, size = 20, color = 'soft', style }) => {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default memo(Icon);
