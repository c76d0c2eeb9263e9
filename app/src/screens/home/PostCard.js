const PostCard = () => null;

export default PostCard;
