import { TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showDialog } from '../../components/DialogHost';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useModerateMutation } from '../../store/moderation';

/** Does one `action` of store/moderation to an entry, after saying what it will do. */
const ActionButton = ({ action, entry, kind = 'secondary' }) => {
  const { t } = useTranslation();
  const [moderate, isBusy] = useAction(useModerateMutation);
  const label = t(`admin.actions.${action}.label`);

  const act = async () => {
    const isConfirmed = await showDialog({
      title: t(`admin.actions.${action}.question`),
      text: t(`admin.actions.${action}.effect`, {
        context: entry.isPenalised ? 'repeat' : undefined,
        name: entry.user?.username ?? t('common.deletedUser'),
        points: -TRUST.perUpheldReport,
      }),
      tone: kind === 'danger' ? 'bad' : 'plain',
      confirmLabel: t(`admin.actions.${action}.confirm`),
    });
    if (isConfirmed && (await moderate({ action, entry })))
      showToast(t('admin.done'), 'good');
  };

  return (
    <Button small grow kind={kind} label={label} busy={isBusy} onPress={act} />
  );
};

export default ActionButton;
