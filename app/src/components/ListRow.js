import { StyleSheet, View } from 'react-native';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Ornament from './Ornament';
import Text from './Text';
import Touchable from './Touchable';

/** A line in a card or a sheet. `left` replaces the icon, and `right` the chevron of one that can be pressed. */
const ListRow = ({
  icon,
  tone,
  left,
  title,
  subtitle,
  right,
  children,
  ...props
}) => {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...props}>
      <Ornament>
        {left ?? (icon && <IconTile icon={icon} tone={tone} size={40} />)}
      </Ornament>
      <Column fill gap={0}>
        <Text variant="strong" color={tone === 'bad' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="soft">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {right ?? (props.onPress && <Icon name="chevron-forward" />)}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
  },
});

export default ListRow;
