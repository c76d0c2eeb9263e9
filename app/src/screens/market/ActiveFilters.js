import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { minimumOf } from './marketFilters';
import { useCropChoices } from './useCropChoices';
import { useOrderWords } from './useOrderWords';

/** The filters that would otherwise narrow the list unseen from inside their sheet. A tap removes one. */
const ActiveFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const crops = useCropChoices();
  const amount = useOrderWords().extent(minimumOf(filters));
  const active = Object.entries({
    crop: filters.crop && crops.textOf(filters.crop),
    minimum: amount && t('market.filters.atLeast', { amount }),
  }).filter(([, label]) => label);
  if (active.length === 0) return null;

  return (
    <Row wrap>
      {active.map(([name, label]) => (
        <Button
          key={name}
          small
          kind="secondary"
          icon="close"
          label={label}
          spokenLabel={t('market.filters.remove', { label })}
          onPress={() => onChange({ [name]: '' })}
        />
      ))}
    </Row>
  );
};

export default ActiveFilters;
