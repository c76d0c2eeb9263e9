import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useAsUser } from '../../hooks/useUser';
import { selectIsLiked, useSetLikeMutation } from '../../store/likes';

const LikeButton = ({ post }) => {
  const { t } = useTranslation();
  const asUser = useAsUser();
  const [setLike] = useAction(useSetLikeMutation);
  const isLiked = useSelector(state => selectIsLiked(state, post));
  const count = post.likeCount - Number(post.isLiked) + Number(isLiked);
  return (
    <Button
      small
      grow
      kind={isLiked ? 'secondary' : 'quiet'}
      role="checkbox"
      aria-checked={isLiked}
      icon={isLiked ? 'heart' : 'heart-outline'}
      label={t('community.likes', { count })}
      disabled={post.status === 'hidden'}
      onPress={() =>
        asUser(() => setLike({ postId: post.id, isLiked: !isLiked }))
      }
    />
  );
};

export default LikeButton;
