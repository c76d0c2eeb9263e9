import Header from '../../components/Header';
import Page from '../../components/Page';

const CropScreen = () => <Page header={<Header title="Crop" />} />;

export default CropScreen;
