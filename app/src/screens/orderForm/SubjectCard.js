import { KINDS, ORDER_KINDS } from '@feria/domain/orderKinds';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChipsField from '../../components/form/ChipsField';
import TextField from '../../components/form/TextField';
import { useCrops } from '../../hooks/useCrops';
import CropField from '../prices/CropField';
import { isProduce, unitsFor } from './orderValues';

/** The kind, the crop and the title. */
const SubjectCard = ({ isKindFixed, suggestedTitle }) => {
  const { t } = useTranslation();
  const { cropById } = useCrops();
  const { values, setValues } = useFormikContext();
  const { fields, priceUnits } = ORDER_KINDS[values.kind];

  // Units follow the kind and the crop, but never change under a figure that she has typed for them.
  const choose = changes => {
    const next = { ...values, ...changes };
    const keepsUnits =
      ORDER_KINDS[next.kind].priceUnits === priceUnits &&
      Boolean(values.quantity || values.price || values.payRate);
    setValues({
      ...next,
      ...(!keepsUnits && unitsFor(next.kind, cropById(next.cropId))),
    });
  };

  return (
    <Card gap={14}>
      {!isKindFixed && (
        <ChipsField
          name="kind"
          label={t('orderForm.kind')}
          options={KINDS.map(kind => ({
            value: kind,
            label: t([`orderForm.kinds.${kind}`, `market.kinds.${kind}`]),
          }))}
          onChange={kind => choose({ kind })}
        />
      )}
      {fields.cropId && (
        <CropField
          optional={fields.cropId === 'optional'}
          onChange={cropId => choose({ cropId })}
        />
      )}
      <TextField
        name="title"
        label={t('orderForm.title')}
        optional={isProduce(values.kind)}
        hint={
          suggestedTitle
            ? t('orderForm.blankTitle', { title: suggestedTitle })
            : t(`orderForm.titleExamples.${values.kind}`)
        }
      />
    </Card>
  );
};

export default SubjectCard;
