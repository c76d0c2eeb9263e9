import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH, useColors } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** A line of news about the page, with an optional `action`: `{ label, onPress }`. */
const Banner = ({
  text,
  icon = 'information-circle-outline',
  tone = 'warning',
  action,
  style,
}) => {
  const { fill, ink } = useColors().tones[tone];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Text variant="caption" color={ink} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={ink} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, borderRadius: RADIUS.tile },
  text: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '50%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});

export default memo(Banner);
