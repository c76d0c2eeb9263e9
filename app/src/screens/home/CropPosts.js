import { useTranslation } from 'react-i18next';
import { useFeedInfiniteQuery } from '../../store/posts';
import PostSection, { SECTION_PAGE } from './PostSection';

const CropPosts = ({ cropId }) => {
  const { t } = useTranslation();
  return (
    <PostSection
      query={useFeedInfiniteQuery({ ...SECTION_PAGE, tab: 'posts', cropId })}
      title={t('community.cropPosts.title')}
      emptyText={t('community.cropPosts.none')}
    />
  );
};

export default CropPosts;
