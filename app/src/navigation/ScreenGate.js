import { useTranslation } from 'react-i18next';
import CrashBoundary from '../components/CrashBoundary';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import Page from '../components/Page';
import { useUser } from '../hooks/useUser';
import { resetToHome } from './navigationRef';
import { isTabRoot, ROUTES } from './routes';
import { askToSignIn } from './signIn';

const SignInInvitation = ({ name }) => {
  const { t } = useTranslation();
  return (
    <Page
      header={
        <Header title={isTabRoot(name) ? t(`common.tabs.${name}`) : 'Feria'} />
      }
    >
      <EmptyState
        icon="person-outline"
        title={t('common.signInTitle')}
        text={t('common.signInText')}
        action={{ label: t('common.signIn'), onPress: () => askToSignIn() }}
      />
    </Page>
  );
};

/** Stands round every screen: keeps guests out of personal ones, and keeps a crash from ending the app. */
const ScreenGate = ({ name, children }) => {
  const user = useUser();
  if (ROUTES[name].needsUser && !user) return <SignInInvitation name={name} />;
  return <CrashBoundary onLeave={resetToHome}>{children}</CrashBoundary>;
};

export default ScreenGate;
