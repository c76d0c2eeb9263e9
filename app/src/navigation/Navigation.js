import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { showToast } from '../components/ToastHost';
import LiveNotifications from '../screens/notifications/LiveNotifications';
import { selectHasExpired } from '../store/session';
import { themedStyles, useColors, useScheme } from '../theme';
import { linking } from './links';
import { navigationRef } from './navigationRef';
import { askToSignIn } from './signIn';
import Tabs from './Tabs';

const DOCUMENT_TITLE = { formatter: () => 'Feria' };

const useNavigationTheme = () => {
  const { page } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  );
};

const SignInOnExpiry = () => {
  const { t } = useTranslation();
  const hasExpired = useSelector(selectHasExpired);
  const ask = useEffectEvent(() => {
    showToast(t('common.sessionExpired'));
    askToSignIn();
  });
  useEffect(() => {
    if (hasExpired) ask();
  }, [hasExpired]);
  return null;
};

// On a phone held sideways, the camera and Android's buttons are at the sides.
const ClearOfSides = ({ children }) => {
  const { left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return <View style={[useStyles().frame, sides]}>{children}</View>;
};

const Navigation = () => {
  const [isReady, setIsReady] = useState(false);
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <ClearOfSides>
        <Tabs />
      </ClearOfSides>
      {isReady && <SignInOnExpiry />}
      {isReady && <LiveNotifications />}
    </NavigationContainer>
  );
};

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.header },
}));

export default Navigation;
