import { isEcuadorian, rankSeries } from '@feria/domain/priceSeries';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Note from '../../components/Note';
import { dotted } from '../../i18n/dotted';
import { selectSettings } from '../../store/settings';
import LinesCard from './LinesCard';
import PriceLine from './PriceLine';
import { useSeriesText } from './useSeriesText';

const SHOWN_AT_FIRST = 3;

/** The crop's other series, in its own unit, each a tap from its chart. */
const OtherPlaces = ({ cropId, history }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useSeriesText();
  const { province } = useSelector(selectSettings);
  const others = history.allSeries.filter(
    series => series.id !== history.series.id,
  );

  const wordsOf = series => {
    const [place, level, period] = [
      text.place(series),
      text.level(series),
      text.period(series),
    ];
    if (series.source === 'national')
      return { title: place, note: dotted(level, period) };
    const note = dotted(period, text.publisher(series));
    return series.level === 'world'
      ? { title: t('prices.places.world'), detail: place, note }
      : { title: place, detail: level, note };
  };

  const renderSeries = series => (
    <PriceLine
      {...wordsOf(series)}
      series={series}
      unit={history.unit}
      onPress={() => navigation.push('Crop', { cropId, seriesId: series.id })}
    >
      {series.level === 'world' && (
        <Note icon="information-circle-outline">
          {t('prices.places.notFarmGate')}
        </Note>
      )}
    </PriceLine>
  );

  return (
    <>
      <LinesCard
        title={t('prices.places.inEcuador')}
        items={rankSeries(others.filter(isEcuadorian), province)}
        limit={SHOWN_AT_FIRST}
        renderItem={renderSeries}
      />
      <LinesCard
        title={t('prices.places.abroad')}
        items={rankSeries(others.filter(series => !isEcuadorian(series)))}
        limit={SHOWN_AT_FIRST}
        renderItem={renderSeries}
      />
    </>
  );
};

export default OtherPlaces;
