import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Gallery from '../../components/Gallery';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import PersonRow from '../../components/PersonRow';
import Text from '../../components/Text';
import { useCrops } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { usePost } from '../../store/posts';
import Comments from './Comments';
import DeleteOrReport from './DeleteOrReport';
import LikeButton from './LikeButton';

const PostScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePost(route.params.postId);
  const post = query.currentData;
  const cropName = useCrops().nameOf(post?.cropId);
  const isHidden = post?.status === 'hidden';

  const header = (
    <Header
      title={t(post?.isNews ? 'community.news' : 'community.post')}
      actions={
        post && (
          <DeleteOrReport
            onHeader
            type="post"
            item={post}
            onDeleted={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }
    />
  );

  return (
    <Page query={query} header={header}>
      {() => (
        <>
          {isHidden && (
            <Banner icon="eye-off-outline" text={t('community.hiddenNotice')} />
          )}
          <Card gap={12}>
            <PersonRow
              person={post.author}
              subtitle={format.ago(post.createdAt)}
            />
            <Text selectable>{post.text}</Text>
            {!isHidden && <Gallery photos={post.photos} />}
            {Boolean(cropName) && (
              <ListRow
                icon="leaf-outline"
                title={cropName}
                subtitle={t('community.seeCrop')}
                onPress={() => navigation.push('Crop', { cropId: post.cropId })}
              />
            )}
            <Divider />
            <LikeButton post={post} />
          </Card>
          <Comments
            targetType="post"
            targetId={post.id}
            commentCount={post.commentCount}
            canComment={!isHidden}
          />
        </>
      )}
    </Page>
  );
};

export default PostScreen;
