import { ORDER_LIFE_MS } from '@feria/domain/orderStates';
import { DAY } from '@feria/domain/time';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header';
import Page from '../../components/Page';
import { hasAnswer } from '../../components/Unloaded';
import { useCropsQuery } from '../../store/crops';
import { useOrderQuery } from '../../store/orders';
import NewOrder from './NewOrder';

const OrderFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { cropId, copyOf } = route.params ?? {};
  const original = useOrderQuery(copyOf, { skip: !copyOf });
  const crops = useCropsQuery(undefined, {
    skip: !cropId,
    refetchOnMountOrArgChange: false,
  });
  const needed = (copyOf && original) || (cropId && crops);
  const header = (
    <Header
      title={t('orderForm.newTitle')}
      subtitle={t('orderForm.subtitle', { days: ORDER_LIFE_MS / DAY })}
    />
  );
  if (!hasAnswer(needed)) return <Page header={header} query={needed} />;
  return (
    <NewOrder
      header={header}
      seed={copyOf ? original.currentData : { cropId }}
    />
  );
};

export default OrderFormScreen;
