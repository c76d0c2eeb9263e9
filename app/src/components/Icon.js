import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { useColors } from '../theme';

/** Screen readers pass over it, unless it has a `label` because nothing beside it says the same. */
const Icon = ({ name, label, size = 20, color = 'soft', style }) => {
  const colors = useColors();
  return (
    <Ionicons
      {...(label
        ? { role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default memo(Icon);
