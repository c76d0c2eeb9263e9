import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Page from '../../components/Page';
import { useUser } from '../../hooks/useUser';
import AccountCard from './AccountCard';
import AppearanceCard from './AppearanceCard';
import LinkRow from './LinkRow';
import LocationRow from './LocationRow';
import SignOutRow from './SignOutRow';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page header={<Header title={t('account.settings.title')} />}>
      {user && <AccountCard user={user} />}
      <AppearanceCard />
      <Card gap={4}>
        <LocationRow />
        <LinkRow to="About" subtitle={t('account.about.summary')} />
      </Card>
      {user && (
        <Card gap={4}>
          <SignOutRow user={user} />
          <LinkRow to="DeleteAccount" />
        </Card>
      )}
    </Page>
  );
};

export default SettingsScreen;
