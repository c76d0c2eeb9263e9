import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTabRoot } from '../navigation/routes';
import { MAX_TEXT_SCALE, RADIUS, SPACE, themedStyles } from '../theme';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The green top of every screen. `actions` are IconButtons with `onHeader`; `children` go under the title. */
const Header = ({ title, subtitle, actions, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRoot = isTabRoot(useRoute().name);
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.page }]}>
      <Row gap={SPACE.gap}>
        {!isRoot && (
          <IconButton
            onHeader
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column fill gap={0} style={isRoot && styles.rootTitle}>
          {Boolean(title) && (
            <Text
              variant="title"
              color="onHeader"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderSoft"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingBottom: 18,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.header,
  },
  rootTitle: { paddingLeft: 4 },
}));

export default Header;
