import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useAsUser } from '../../hooks/useUser';
import { useSetFollowMutation } from '../../store/follows';

const FollowButton = ({ profile: { username, isFollowed } }) => {
  const { t } = useTranslation();
  const asUser = useAsUser();
  const [setFollow, isSending] = useAction(useSetFollowMutation);
  return (
    <Button
      kind={isFollowed ? 'secondary' : 'primary'}
      label={t(isFollowed ? 'profile.unfollow' : 'profile.follow')}
      busy={isSending}
      onPress={() =>
        asUser(() => setFollow({ username, isFollowed: !isFollowed }))
      }
    />
  );
};

export default FollowButton;
