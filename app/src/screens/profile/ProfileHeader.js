import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import Header from '../../components/Header';
import Text from '../../components/Text';
import { MAX_TEXT_SCALE, SPACE, TOUCH } from '../../theme';

const LINE = { centered: true, maxFontSizeMultiplier: MAX_TEXT_SCALE };

/** The header with a face in the middle. It needs `actions` or a Back button, whose row the face shares. */
const ProfileHeader = ({ person, title, subtitle, actions }) => (
  <Header actions={actions}>
    <Column style={styles.identity}>
      <Avatar person={person} size={76} />
      <Text
        {...LINE}
        variant="title"
        color="onHeader"
        role="heading"
        aria-level={1}
        style={styles.title}
      >
        {title}
      </Text>
      <Text {...LINE} variant="caption" color="onHeaderSoft">
        {subtitle}
      </Text>
    </Column>
  </Header>
);

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    marginTop: -(TOUCH + SPACE.gap),
    pointerEvents: 'none',
  },
  title: { maxWidth: '100%', marginTop: 6 },
});

export default ProfileHeader;
