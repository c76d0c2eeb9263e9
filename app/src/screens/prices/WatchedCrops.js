import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Note from '../../components/Note';
import SectionTitle from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { tabName } from '../../navigation/routes';
import { useWatchesQuery } from '../../store/crops';
import CropLine from './CropLine';

const WatchedCrops = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const watches = useWatchesQuery();

  const renderWatch = ({ crop, alertPct }) => (
    <CropLine key={crop.id} as={Card} crop={crop}>
      {alertPct !== null && (
        <Note icon="notifications-outline">
          {t('prices.watch.alertFrom', { percent: format.number(alertPct) })}
        </Note>
      )}
    </CropLine>
  );

  const invitation = (
    <Card>
      <ListRow
        icon="star-outline"
        title={t('prices.watch.none')}
        subtitle={t('prices.watch.noneHint')}
        onPress={() => navigation.navigate(tabName('Prices'))}
      />
    </Card>
  );

  return (
    <>
      <SectionTitle>{t('prices.watch.section')}</SectionTitle>
      <Loaded query={watches}>
        {({ items }) => {
          const priced = items.filter(({ crop }) => crop.sourceSeries);
          return priced.length > 0 ? priced.map(renderWatch) : invitation;
        }}
      </Loaded>
    </>
  );
};

export default WatchedCrops;
