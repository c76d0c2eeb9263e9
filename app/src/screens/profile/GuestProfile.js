import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import { askToSignIn } from '../../navigation/signIn';
import LinkRow from '../account/LinkRow';
import EnglishOffer from './EnglishOffer';
import HeaderLink from './HeaderLink';
import ProfileHeader from './ProfileHeader';

const BENEFITS = {
  post: 'storefront-outline',
  contact: 'call-outline',
  trust: 'shield-half-outline',
};

const GuestProfile = () => {
  const { t } = useTranslation();
  return (
    <Page
      header={
        <ProfileHeader
          title={t('profile.guest.title')}
          subtitle={t('profile.guest.subtitle')}
          actions={<HeaderLink to="Settings" />}
        />
      }
    >
      <EnglishOffer />
      <Card>
        {Object.entries(BENEFITS).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`profile.guest.${key}.title`)}
            subtitle={t(`profile.guest.${key}.text`)}
          />
        ))}
      </Card>
      <Button
        label={t('account.register.title')}
        onPress={() => askToSignIn(null, 'Register')}
      />
      <Button
        kind="secondary"
        label={t('common.signIn')}
        onPress={() => askToSignIn()}
      />
      <Card gap={4}>
        <LinkRow to="Settings" subtitle={t('account.settings.summary')} />
        <LinkRow to="About" subtitle={t('account.about.summary')} />
      </Card>
    </Page>
  );
};

export default GuestProfile;
