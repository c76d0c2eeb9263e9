import { parseAmount, QUANTITY } from '@feria/domain/amounts';
import { WEIGHT_UNITS } from '@feria/domain/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import AmountField from '../../components/form/AmountField';
import ChipsField from '../../components/form/ChipsField';
import FieldPair from '../../components/form/FieldPair';
import SearchField from '../../components/form/SearchField';
import SelectField from '../../components/form/SelectField';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import CropFilterField from './CropFilterField';
import { NO_FILTERS } from './marketFilters';
import { usePlaceChoices } from './usePlaceChoices';

const DISTANCES_KM = [10, 25, 50, 100];

/** Nothing is asked of the server until she is done choosing. */
const FilterSheet = ({ filters: applied, hasPosition, onApply, onClose }) => {
  const { t } = useTranslation();
  const places = usePlaceChoices();
  const [filters, setFilters] = useState(applied);
  const bind = name => ({
    value: filters[name],
    onChange: value => setFilters({ ...filters, [name]: value }),
  });
  const minimumError = parseAmount(filters.minimum, QUANTITY).error;

  const apply = chosen => {
    onApply(chosen);
    onClose();
  };

  const footer = (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        label={t('market.empty.clear')}
        onPress={() => apply({ ...NO_FILTERS, kind: applied.kind })}
      />
      <Button
        grow
        label={t('market.filters.show')}
        disabled={Boolean(minimumError)}
        onPress={() => apply(filters)}
      />
    </Row>
  );

  return (
    <Sheet title={t('market.filters.title')} onClose={onClose} footer={footer}>
      <CropFilterField {...bind('crop')} />
      <SearchField
        label={t('market.filters.place')}
        placeholder={t('market.filters.anyPlace')}
        search={places.search}
        textOf={places.textOf}
        {...bind('place')}
      />
      <FieldPair>
        <AmountField
          label={t('market.filters.minimum')}
          limits={QUANTITY}
          error={minimumError}
          {...bind('minimum')}
        />
        <SelectField
          label={t('market.filters.unit')}
          options={WEIGHT_UNITS.map(unit => ({
            value: unit,
            label: t(`market.units.${unit}`, { count: 2 }),
          }))}
          {...bind('minimumUnit')}
        />
      </FieldPair>
      {hasPosition && (
        <ChipsField
          label={t('market.filters.distance')}
          options={[
            { value: '', label: t('market.filters.anyDistance') },
            ...DISTANCES_KM.map(km => ({
              value: km,
              label: `${km} km`,
            })),
          ]}
          {...bind('radiusKm')}
        />
      )}
    </Sheet>
  );
};

export default FilterSheet;
