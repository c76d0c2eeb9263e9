import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';

const PROMISES = {
  independent: 'flag-outline',
  free: 'heart-outline',
  reference: 'stats-chart-outline',
};

const CREDITS = {
  prices: ['ministry', 'worldBank', 'fao'],
  places: ['inec', 'points', 'outline'],
  design: ['font', 'icons'],
};

const AboutScreen = () => {
  const { t } = useTranslation();
  const entry = (key, icon) => (
    <ListRow
      key={key}
      icon={icon}
      title={t(`account.about.${key}.title`)}
      subtitle={t(`account.about.${key}.text`)}
    />
  );
  return (
    <Page
      header={
        <Header
          title={t('account.about.title')}
          subtitle={t('account.about.subtitle')}
        />
      }
    >
      <Card>
        {Object.entries(PROMISES).map(([key, icon]) => entry(key, icon))}
      </Card>
      {Object.entries(CREDITS).map(([group, keys]) => (
        <Card key={group} title={t(`account.about.groups.${group}`)}>
          {keys.map(key => entry(key))}
        </Card>
      ))}
    </Page>
  );
};

export default AboutScreen;
