import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import ListRow from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useRequestPressBadgeMutation } from '../../store/account';

const ICON = 'newspaper-outline';

const stateOf = user => {
  if (user.isPress) return 'granted';
  return user.pressRequestedAt ? 'waiting' : 'offer';
};

const PressBadgeRow = ({ user }) => {
  const { t } = useTranslation();
  const [requestBadge] = useAction(useRequestPressBadgeMutation);
  const state = stateOf(user);

  const ask = async () => {
    const isSure = await showDialog({
      icon: ICON,
      tone: 'info',
      title: t('account.press.question'),
      text: t('account.press.text'),
      confirmLabel: t('account.press.confirm'),
    });
    if (isSure) requestBadge();
  };

  return (
    <ListRow
      icon={ICON}
      title={t('account.press.title')}
      subtitle={t(`account.press.${state}`)}
      onPress={state === 'offer' ? ask : undefined}
    />
  );
};

export default PressBadgeRow;
