import Header from '../../components/Header';
import Page from '../../components/Page';

const PostScreen = () => <Page header={<Header title="Post" />} />;

export default PostScreen;
