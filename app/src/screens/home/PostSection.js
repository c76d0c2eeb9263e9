import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import MoreItems from '../../components/MoreItems';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useItems } from '../../hooks/useItems';
import PostCard from './PostCard';

/** How many posts a section loads at a time, so that what follows it stays in reach. */
export const SECTION_PAGE = { limit: 3 };

/** A titled list of posts inside another screen's page. */
const PostSection = ({ query, title, emptyText }) => {
  const posts = useItems(query);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Loaded query={query}>
        {() =>
          posts.length > 0 ? (
            posts.map(post => <PostCard key={post.id} post={post} />)
          ) : (
            <Card>
              <Text color="soft">{emptyText}</Text>
            </Card>
          )
        }
      </Loaded>
      <MoreItems query={query} />
    </>
  );
};

export default PostSection;
