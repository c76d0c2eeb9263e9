import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import IconButton from '../../components/IconButton';
import ReportButton from '../../components/ReportButton';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { useDeleteCommentMutation } from '../../store/comments';
import { useDeletePostMutation } from '../../store/posts';

const DELETIONS = {
  post: useDeletePostMutation,
  comment: useDeleteCommentMutation,
};

/** The one action on a post or a comment: its author deletes it, and anyone else reports it. */
const DeleteOrReport = ({ type, item, onDeleted, onHeader }) => {
  const { t } = useTranslation();
  const user = useUser();
  const [remove, isRemoving] = useAction(DELETIONS[type]);

  const askToDelete = async () => {
    const isSure = await showDialog({
      tone: 'bad',
      icon: 'trash-outline',
      title: t(`community.delete.${type}.title`),
      text: t(`community.delete.${type}.text`),
      confirmLabel: t('common.delete'),
    });
    if (isSure && (await remove(item))) onDeleted?.();
  };

  return user?.id === item.authorId ? (
    <IconButton
      onHeader={onHeader}
      icon="trash-outline"
      label={t(`community.delete.${type}.label`)}
      disabled={isRemoving}
      onPress={askToDelete}
    />
  ) : (
    <ReportButton
      onHeader={onHeader}
      targetType={type}
      targetId={item.id}
      label={t(`community.report.${type}`)}
    />
  );
};

export default DeleteOrReport;
