import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAsUser } from '../hooks/useUser';
import { RADIUS, SPACE, themedStyles } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** The floating "+". A guest signs in first, and offline it is disabled. */
const CreateButton = ({ label, onPress }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const asUser = useAsUser();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={isOnline ? undefined : t('common.offlineCreate')}
      disabled={!isOnline}
      onPress={() => asUser(onPress)}
      style={styles.button}
    >
      <Icon name="add" size={32} color="onPrimary" />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACE.page,
    bottom: SPACE.page,
    width: 60,
    height: 60,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.scrim}`,
  },
}));

export default CreateButton;
