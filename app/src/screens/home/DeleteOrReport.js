import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../../components/DialogHost';
import IconButton from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import { useAsUser, useUser } from '../../hooks/useUser';
import { useDeleteCommentMutation } from '../../store/comments';
import { useDeletePostMutation } from '../../store/posts';

const DELETIONS = {
  post: useDeletePostMutation,
  comment: useDeleteCommentMutation,
};

/** The one action on a post or a comment: its author deletes it, and anyone else reports it. */
const DeleteOrReport = ({ type, item, onDeleted, onHeader }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const asUser = useAsUser();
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
  const report = () =>
    asUser(() =>
      navigation.push('Report', { targetType: type, targetId: item.id }),
    );

  const action =
    user?.id === item.authorId
      ? {
          icon: 'trash-outline',
          label: t(`community.delete.${type}.label`),
          onPress: askToDelete,
        }
      : {
          icon: 'flag-outline',
          label: t(`community.report.${type}`),
          onPress: report,
        };
  return <IconButton onHeader={onHeader} disabled={isRemoving} {...action} />;
};

export default DeleteOrReport;
