import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import { showDialog } from '../DialogHost';

/** Tells her that the form opened with what she had typed before, and lets her start afresh. */
const DraftNotice = () => {
  const { t } = useTranslation();
  const { isRestored, discardDraft } = useFormikContext();
  if (!isRestored) return null;

  const label = t('common.discardDraft');
  const discard = async () => {
    const question = {
      title: t('common.discardDraftTitle'),
      text: t('common.discardDraftText'),
    };
    if (
      await showDialog({
        ...question,
        tone: 'bad',
        icon: 'trash-outline',
        confirmLabel: label,
      })
    )
      discardDraft();
  };
  return (
    <Banner
      tone="info"
      icon="document-text-outline"
      text={t('common.draftRestored')}
      action={{ label, onPress: discard }}
    />
  );
};

export default DraftNotice;
