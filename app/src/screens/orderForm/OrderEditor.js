import { ORDER_LIMITS } from '@feria/domain/orders';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import DraftNotice from '../../components/form/DraftNotice';
import Form from '../../components/form/Form';
import PhotosField from '../../components/form/PhotosField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import UploadProgress from '../../components/form/UploadProgress';
import Page from '../../components/Page';
import { useCrops } from '../../hooks/useCrops';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { contactUsed } from '../../store/drafts';
import { readValues, suggestedTitle, toValues } from './orderValues';
import PhoneCard from './PhoneCard';
import PlaceCard from './PlaceCard';
import SubjectCard from './SubjectCard';
import TermsCard from './TermsCard';

/** The form of a new order or of an edit, filled in from `start`. `onSave(order, requestKey)` throws a refusal. */
const OrderEditor = ({
  header,
  start,
  draftKey,
  isKindFixed,
  saveLabel,
  onSave,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useFormat();
  const { cropById } = useCrops();
  const { progress, withPhotos } = usePhotoUploads();
  const about = ({ cropId }) => ({ crop: cropById(cropId), language });
  const read = values => readValues(values, about(values));

  const form = useForm({
    draftKey,
    initialValues: toValues(start, about(start)),
    validate: values => read(values).errors,
    onSubmit: (values, { requestKey, form: submitted }) =>
      withPhotos(submitted, async photos => {
        const { order } = read({ ...values, photos });
        await onSave(order, requestKey);
        dispatch(contactUsed(order));
      }),
  });

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton label={saveLabel} />
    </>
  );

  return (
    <Form form={form}>
      <Page header={header} footer={footer}>
        <DraftNotice />
        <SubjectCard
          isKindFixed={isKindFixed}
          suggestedTitle={suggestedTitle(form.values, about(form.values))}
        />
        <TermsCard order={read(form.values).order} />
        <PlaceCard />
        <Card title={t('orderForm.details')} gap={14}>
          <PhotosField limit={ORDER_LIMITS.photos} />
          <TextField
            name="description"
            label={t('orderForm.description')}
            hint={t('orderForm.descriptionHint')}
            optional
            multiline
          />
        </Card>
        <PhoneCard />
      </Page>
    </Form>
  );
};

export default OrderEditor;
