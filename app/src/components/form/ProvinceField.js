import { PROVINCES } from '@feria/domain/places';
import { useTranslation } from 'react-i18next';
import SelectField from './SelectField';

const OPTIONS = PROVINCES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

const ProvinceField = props => {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('market.province')}
      placeholder={t('common.choose')}
      options={OPTIONS}
      {...props}
    />
  );
};

export default ProvinceField;
