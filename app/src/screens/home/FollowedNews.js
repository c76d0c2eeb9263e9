import { useTranslation } from 'react-i18next';
import { useFollowedNewsInfiniteQuery } from '../../store/posts';
import PostSection, { SECTION_PAGE } from './PostSection';

const FollowedNews = () => {
  const { t } = useTranslation();
  return (
    <PostSection
      query={useFollowedNewsInfiniteQuery(SECTION_PAGE)}
      title={t('community.followedNews.title')}
      emptyText={t('community.followedNews.none')}
    />
  );
};

export default FollowedNews;
