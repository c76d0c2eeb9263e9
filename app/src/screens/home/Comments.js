import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import MoreItems from '../../components/MoreItems';
import Text from '../../components/Text';
import { useItems } from '../../hooks/useItems';
import { useReveal } from '../../hooks/useReveal';
import { useUser } from '../../hooks/useUser';
import { askToSignIn } from '../../navigation/signIn';
import { useCommentsInfiniteQuery } from '../../store/comments';
import CommentForm from './CommentForm';
import CommentRow from './CommentRow';

/**
 * The conversation under an order or a post: the latest comments in the order they were written, then her field. A
 * screen opened with `toComments` scrolls here.
 */
const Comments = ({ targetType, targetId, commentCount, canComment }) => {
  const { t } = useTranslation();
  const user = useUser();
  const target = { targetType, targetId };
  const query = useCommentsInfiniteQuery(target);
  const comments = [...useItems(query)].reverse();
  const count = query.currentData?.pages[0].total ?? 0;
  // Most have none, and their own count says so before the list does.
  const isKnownEmpty = commentCount === 0 && query.isLoading && count === 0;

  const card = useRef(null);
  const { reveal } = useReveal();
  const isWanted = useRoute().params.toComments && count > 0;
  useEffect(() => {
    if (isWanted) reveal(card.current);
  }, [isWanted, reveal]);

  const none = <Text color="soft">{t('community.comments.none')}</Text>;
  return (
    <Card ref={card} title={t('community.comments.title', { count })}>
      {isKnownEmpty ? (
        none
      ) : (
        <Loaded query={query}>
          {() => (
            <>
              {count === 0 && none}
              <MoreItems
                query={query}
                label={t('community.comments.earlier')}
              />
              {comments.map(comment => (
                <CommentRow key={comment.id} comment={comment} />
              ))}
            </>
          )}
        </Loaded>
      )}
      {canComment && user && <CommentForm target={target} />}
      {canComment && !user && (
        <Button
          small
          kind="secondary"
          label={t('community.comments.signIn')}
          onPress={() => askToSignIn()}
        />
      )}
    </Card>
  );
};

export default Comments;
