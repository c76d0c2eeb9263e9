import { View } from 'react-native';
import { themedStyles } from '../theme';
import Icon from './Icon';
import Photo from './Photo';
import Text from './Text';

/** A person's photo or initial; a silhouette for a deleted account. */
const Avatar = ({ person, size = 44 }) => {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (person?.avatarUrl)
    return <Photo small url={person.avatarUrl} style={circle} />;
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      {person ? (
        <Text
          variant="title"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {person.username[0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onAvatar" />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.avatar,
  },
}));

export default Avatar;
