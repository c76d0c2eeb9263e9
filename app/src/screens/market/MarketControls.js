import { KIND_FILTERS } from '@feria/domain/orderKinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import ChoiceSheet from '../../components/ChoiceSheet';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useLocate } from '../../hooks/usePosition';
import { dotted } from '../../i18n/dotted';
import ActiveFilters from './ActiveFilters';
import { usePlaceChoices } from './usePlaceChoices';

// Rentals go last: a small phone shows four chips, and a worker looking for a job should not have to scroll to hers.
const KINDS_SHOWN = [...KIND_FILTERS.filter(kind => kind !== 'rent'), 'rent'];

/** The kind chips, the place, and the sort, which without a position is the offer to find one. */
const MarketControls = ({ filters, onChange, position, sort, onSort }) => {
  const { t } = useTranslation();
  const places = usePlaceChoices();
  const [locate, isLocating] = useLocate();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);

  const kinds = KINDS_SHOWN.map(kind => ({
    value: kind,
    label: t(`market.kindFilters.${kind}`),
  }));
  const radius =
    position &&
    filters.radiusKm &&
    t('market.filters.within', { km: filters.radiusKm });
  const place = dotted(
    (filters.place || !radius) && places.textOf(filters.place),
    radius,
  );
  const findNearby = async () =>
    (await locate()) ? onSort('nearest') : setIsChoosingPlace(true);

  const sortButton = position
    ? {
        icon: 'swap-vertical',
        label: t(`market.sort.${sort}`),
        spokenLabel: t('market.sort.label', {
          current: t(`market.sort.${sort}`),
        }),
        onPress: () => onSort(sort === 'nearest' ? 'newest' : 'nearest'),
      }
    : {
        icon: 'navigate',
        label: t('market.location.ask'),
        busy: isLocating,
        onPress: findNearby,
      };

  return (
    <Column gap={6}>
      <Chips
        scroll
        label={t('market.kind')}
        options={[{ value: '', label: t('market.allKinds') }, ...kinds]}
        value={filters.kind}
        onChange={kind => onChange({ kind })}
      />
      <ActiveFilters filters={filters} onChange={onChange} />
      <Row wrap spread style={styles.line}>
        <Button
          small
          kind="quiet"
          icon="location"
          label={place}
          spokenLabel={`${t('market.filters.place')}: ${place}`}
          onPress={() => setIsChoosingPlace(true)}
        />
        {onSort && <Button small kind="quiet" {...sortButton} />}
      </Row>
      {isChoosingPlace && (
        <ChoiceSheet
          title={t('market.filters.place')}
          search={places.search}
          value={filters.place}
          onChoose={code => onChange({ place: code })}
          onClose={() => setIsChoosingPlace(false)}
        />
      )}
    </Column>
  );
};

// The buttons' own padding would indent them and hold the list away.
const styles = StyleSheet.create({
  line: { marginHorizontal: -12, marginBottom: -10, rowGap: 0 },
});

export default MarketControls;
