import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import Banner from '../Banner';
import Button from '../Button';

/** Sends the form, and says above itself why it could not. */
const SubmitButton = ({ label, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const form = useFormikContext();

  const hasFieldErrors =
    form.submitCount > 0 && Object.keys(form.errors).length > 0;
  const failure = hasFieldErrors
    ? t('common.fixFields')
    : form.status && format.error(form.status);
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          text={t(form.hasDraft ? 'common.offlineDraft' : 'common.offline')}
        />
      )}
      {isOnline && failure && (
        <Banner tone="bad" icon="alert-circle-outline" text={failure} />
      )}
      <Button
        label={form.isShrinking ? t('common.photos.preparing') : label}
        disabled={!isOnline}
        busy={form.isSubmitting || form.isShrinking}
        onPress={form.submitForm}
        {...props}
      />
    </>
  );
};

export default SubmitButton;
