import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { themedStyles } from '../theme';
import { ROUTES, TABS } from './routes';

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (
    ROUTES[getFocusedRouteNameFromRoute(state.routes[state.index])]?.hidesTabs
  )
    return null;

  // The stack hears the event, and goes back to its root when its own tab is pressed.
  const press = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== state.routes[state.index]) navigation.navigate(route.name);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ root, icon }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'soft';
        const label = t(`common.tabs.${root}`);
        return (
          <Touchable
            key={root}
            role="tab"
            aria-selected={isActive}
            label={label}
            onPress={() => press(state.routes[index])}
            style={styles.tab}
          >
            {isActive && <View style={styles.marker} />}
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  marker: {
    position: 'absolute',
    top: -1,
    width: '80%',
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 12 },
}));

export default TabBar;
