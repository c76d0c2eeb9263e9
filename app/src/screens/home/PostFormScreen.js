import Header from '../../components/Header';
import Page from '../../components/Page';

const PostFormScreen = () => <Page header={<Header title="PostForm" />} />;

export default PostFormScreen;
