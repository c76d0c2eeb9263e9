import { KeyboardAvoidingView, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useKeptFresh } from '../hooks/useKeptFresh';
import { SPACE, themedStyles } from '../theme';
import ConnectionBanner from './ConnectionBanner';

/** What Page and ListPage share: a fixed header and footer, and a body that stays above the keyboard. */
const ScreenFrame = ({ header, query, footer, floating, children }) => {
  const styles = useStyles();
  const bottom = useBottomInset();
  useKeptFresh(query);
  return (
    // With edge-to-edge windows Android no longer resizes for the keyboard, so both systems need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ConnectionBanner query={query} />
      <View style={[styles.body, !footer && { marginBottom: bottom }]}>
        {children}
        {floating}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.gap }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));

export default ScreenFrame;
