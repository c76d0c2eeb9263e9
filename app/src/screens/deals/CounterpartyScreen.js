import Header from '../../components/Header';
import Page from '../../components/Page';

const CounterpartyScreen = () => (
  <Page header={<Header title="Counterparty" />} />
);

export default CounterpartyScreen;
