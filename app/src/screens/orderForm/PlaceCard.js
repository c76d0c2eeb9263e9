import {
  cantonByCode,
  CANTONS,
  cantonsOf,
  searchPlaces,
} from '@feria/domain/places';
import { nearestCantons } from '@feria/domain/positions';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChipsField from '../../components/form/ChipsField';
import Field from '../../components/form/Field';
import ProvinceField from '../../components/form/ProvinceField';
import SearchField from '../../components/form/SearchField';
import Spinner from '../../components/Spinner';
import SwitchRow from '../../components/SwitchRow';
import { useLocate } from '../../hooks/usePosition';
import { usePlaceChoices } from '../market/usePlaceChoices';

/** The province and canton, either of which can be chosen first, and the optional pin. */
const PlaceCard = () => {
  const { t } = useTranslation();
  const { values, errors, setValues, setFieldValue } = useFormikContext();
  const { cantonOption } = usePlaceChoices();
  const [locate, isLocating] = useLocate();
  const { province, canton, geo } = values;

  const chooseProvince = code =>
    code !== province && setValues({ ...values, province: code, canton: '' });
  const chooseCanton = code =>
    setValues({
      ...values,
      canton: code,
      province: cantonByCode(code).province,
    });
  const togglePin = async isOn =>
    setFieldValue('geo', isOn ? await locate() : null);

  // Typing looks through the whole country, since she may know the town and not its province.
  const searchCantons = text => {
    const ofProvince = province ? cantonsOf(province) : CANTONS;
    const found =
      text.trim() === ''
        ? ofProvince
        : [...searchPlaces(text, ofProvince), ...searchPlaces(text)];
    return [...new Set(found)].map(cantonOption);
  };

  return (
    <Card title={t('orderForm.place')} gap={14}>
      <ProvinceField name="province" onChange={chooseProvince} />
      <SearchField
        name="canton"
        label={t('market.canton')}
        searchLabel={t('orderForm.searchCanton')}
        search={searchCantons}
        textOf={code => cantonByCode(code).name}
        onChange={chooseCanton}
      />
      <Field error={errors.geo}>
        <SwitchRow
          title={t('orderForm.pin')}
          subtitle={t('orderForm.pinHint')}
          value={Boolean(geo)}
          disabled={isLocating}
          onChange={togglePin}
        />
      </Field>
      {isLocating && <Spinner />}
      {geo && !errors.geo && (
        <ChipsField
          label={t('orderForm.nearby')}
          options={nearestCantons(geo).map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
          value={canton}
          onChange={chooseCanton}
        />
      )}
    </Card>
  );
};

export default PlaceCard;
