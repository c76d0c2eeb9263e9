import { PRICE, QUANTITY } from '@feria/domain/amounts';
import { ORDER_KINDS } from '@feria/domain/orderKinds';
import { isPack } from '@feria/domain/units';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import AmountField from '../../components/form/AmountField';
import FieldPair from '../../components/form/FieldPair';
import SelectField from '../../components/form/SelectField';
import Note from '../../components/Note';
import StartDateField from './StartDateField';
import TermsEcho from './TermsEcho';

/** How much and for what price, with only the chosen kind's fields. `order` is the form as understood so far. */
const TermsCard = ({ order }) => {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const { fields, units, priceUnits } = ORDER_KINDS[values.kind];
  const priceField = fields.payRate ? 'payRate' : 'price';
  const pack = [values.unit, values.priceUnit].find(isPack);
  const isLand = units.length === 1;
  const optionsOf = list =>
    list.map(unit => ({
      value: unit,
      label: t(`orderForm.unitNames.${unit}`),
    }));

  // The price is per the quantity's unit until she says otherwise.
  const changeUnit = unit =>
    setValues({
      ...values,
      unit,
      ...(values.priceUnit === values.unit && { priceUnit: unit }),
    });

  return (
    <Card title={t(`orderForm.terms.${values.kind}`)} gap={14}>
      {isLand && (
        <AmountField
          name="quantity"
          limits={QUANTITY}
          label={t('orderForm.area')}
          suffix={t('market.units.ha', { count: 1 })}
          optional
        />
      )}
      {units.length > 1 && (
        <FieldPair>
          <AmountField
            name="quantity"
            limits={QUANTITY}
            label={t('orderForm.quantity')}
          />
          <SelectField
            name="unit"
            label={t('orderForm.unit')}
            options={optionsOf(units)}
            onChange={changeUnit}
          />
        </FieldPair>
      )}
      <FieldPair>
        <AmountField
          name={priceField}
          limits={PRICE}
          label={t(`orderForm.${priceField}`)}
          prefix="$"
        />
        <SelectField
          name="priceUnit"
          label={t('orderForm.priceUnit')}
          options={optionsOf(priceUnits)}
        />
      </FieldPair>
      {values[priceField] === '' && (
        <Note icon="information-circle-outline">
          {t('orderForm.blankPrice')}
        </Note>
      )}
      {isLand && (
        <Note icon="information-circle-outline">
          {t('orderForm.wholePlot')}
        </Note>
      )}
      {pack && (
        <FieldPair>
          <AmountField
            name="packKg"
            limits={QUANTITY}
            label={t('orderForm.packWeight', {
              unit: t(`orderForm.unitNames.${pack}`),
            })}
          />
          <SelectField
            name="packUnit"
            label={t('orderForm.packUnit')}
            options={optionsOf(['lb', 'kg'])}
          />
        </FieldPair>
      )}
      {pack && values.packKg === '' && (
        <Note icon="information-circle-outline">{t('orderForm.packHint')}</Note>
      )}
      {fields.startDate && <StartDateField />}
      <TermsEcho order={order} />
    </Card>
  );
};

export default TermsCard;
