import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, themedStyles } from '../theme';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Overlay from './Overlay';
import Text from './Text';

let present = null;

/**
 * Shows `{ title, text?, icon?, tone?, confirmLabel? }` from anywhere, and resolves to whether she confirmed.
 * Without `confirmLabel` it only informs. The tone 'bad' marks something that cannot be undone.
 */
export const showDialog = dialog =>
  new Promise(resolve => present({ ...dialog, resolve }));

const DialogHost = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [dialog, setDialog] = useState(null);
  useEffect(() => {
    present = setDialog;
  }, []);
  if (!dialog) return null;

  const {
    title,
    text,
    confirmLabel,
    tone = 'plain',
    icon = confirmLabel ? 'help' : 'information',
    resolve,
  } = dialog;
  const answer = isConfirmed => {
    setDialog(null);
    resolve(isConfirmed);
  };

  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.overlay}>
      <ScrollView
        style={[styles.dialog, { marginBottom: bottom + 24 }]}
        contentContainerStyle={styles.content}
      >
        <Column gap={8} style={styles.message}>
          <IconTile icon={icon} tone={tone} size={72} round />
          <Text
            variant="price"
            role="heading"
            aria-level={2}
            centered
            selectable
          >
            {title}
          </Text>
          {Boolean(text) && (
            <Text color="soft" centered selectable>
              {text}
            </Text>
          )}
        </Column>
        {confirmLabel && (
          <Button
            kind={tone === 'bad' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        )}
        <Button
          kind={confirmLabel ? 'quiet' : 'primary'}
          label={t(confirmLabel ? 'common.cancel' : 'common.ok')}
          onPress={() => answer(false)}
        />
      </ScrollView>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 380,
    borderRadius: RADIUS.header,
    backgroundColor: colors.card,
  },
  content: { gap: 4, padding: 20 },
  message: { alignItems: 'center', marginBottom: 14 },
}));

export default DialogHost;
