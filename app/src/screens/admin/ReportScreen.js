import Header from '../../components/Header';
import Page from '../../components/Page';

const ReportScreen = () => <Page header={<Header title="Report" />} />;

export default ReportScreen;
