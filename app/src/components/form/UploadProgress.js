import { useTranslation } from 'react-i18next';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

/** The `progress` of usePhotoUploads, for above a form's button. */
const UploadProgress = ({ progress }) => {
  const { t } = useTranslation();
  if (!progress) return null;
  const { number, count, fraction } = progress;
  const label = t('common.photos.sending', {
    number,
    count,
    percent: Math.round(fraction * 100),
  });
  return (
    <>
      <Text variant="caption" color="soft">
        {label}
      </Text>
      <ProgressBar label={label} fraction={(number - 1 + fraction) / count} />
    </>
  );
};

export default UploadProgress;
