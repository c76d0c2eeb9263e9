const FollowedNews = () => null;

export default FollowedNews;
