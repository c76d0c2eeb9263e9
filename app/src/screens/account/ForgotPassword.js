import { formatPhone } from '@feria/domain/phones';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showDialog } from '../../components/DialogHost';
import { openMessage } from '../../services/contact';
import { useLazySupportQuery } from '../../store/account';

/** Feria sends no mail, so a new password comes from the operator. This leads to them, if they have given a number. */
const ForgotPassword = ({ email }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.forgot' });
  const [askForSupport, { isFetching }] = useLazySupportQuery();

  const explain = async () => {
    const phone = (await askForSupport()).data?.phone;
    const wantsChat = await showDialog({
      icon: 'key-outline',
      title: t('title'),
      ...(phone
        ? {
            text: t('write', { phone: formatPhone(phone) }),
            confirmLabel: t('chat'),
          }
        : { text: t('ask') }),
    });
    if (phone && wantsChat)
      openMessage({ phone, text: t('message', { email: email.trim() }) });
  };

  return (
    <Button
      small
      kind="quiet"
      label={t('title')}
      busy={isFetching}
      onPress={explain}
    />
  );
};

export default ForgotPassword;
