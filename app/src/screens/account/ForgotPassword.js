import { formatPhone } from '@feria/domain/phones';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showDialog } from '../../components/DialogHost';
import { useAction } from '../../hooks/useAction';
import { openMessage } from '../../services/contact';
import { useLazySupportQuery } from '../../store/account';

/** Feria sends no mail, so a new password comes from the operator. This leads to them, if they have given a number. */
const ForgotPassword = ({ email }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.forgot' });
  const [askForSupport, isAsking] = useAction(useLazySupportQuery);

  const explain = async () => {
    const answer = await askForSupport();
    if (!answer) return;
    const { phone } = answer.data;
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
      busy={isAsking}
      onPress={explain}
    />
  );
};

export default ForgotPassword;
