import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../components/ToastHost';
import { useUser } from '../../hooks/useUser';
import { selectDraft, selectLastContact } from '../../store/drafts';
import {
  useCreateOrderMutation,
  useEditOrderMutation,
} from '../../store/orders';
import { selectSettings } from '../../store/settings';
import OrderEditor from './OrderEditor';

const DRAFT = 'order';

// "+" always finds the main draft. A form opened for something else gets a draft of its own, and leaves that one be.
const draftKeyFor = (state, { id, cropId }) => {
  const waiting = selectDraft(state, DRAFT)?.values;
  const isForAnother = waiting && (id || (cropId && cropId !== waiting.cropId));
  return isForAnother ? `${DRAFT}/like/${id ?? cropId}` : DRAFT;
};

const differs = (order, saved) =>
  Object.keys(order).some(
    field => JSON.stringify(order[field]) !== JSON.stringify(saved[field]),
  );

/** A new order, begun from `seed`: a crop, or an ended order to post again. */
const NewOrder = ({ header, seed }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const user = useUser();
  const { province } = useSelector(selectSettings);
  const lastContact = useSelector(selectLastContact);
  const [createOrder] = useCreateOrderMutation();
  const [editOrder] = useEditOrderMutation();
  const [draftKey] = useState(() => draftKeyFor(store.getState(), seed));
  const start = {
    contactPhone: user.phone,
    province: user.province ?? province,
    ...lastContact,
    ...seed,
    startDate: null,
  };

  const save = async (order, requestKey) => {
    const saved = await createOrder({ ...order, requestKey }).unwrap();
    const { id } = saved;
    // After a lost reply the server returns the first try, without what she has changed since.
    if (saved.kind === order.kind && differs(order, saved))
      await editOrder({ ...order, id }).unwrap();
    showToast(t('orderForm.published'), 'good');
    if (navigation.isFocused()) navigation.replace('Order', { orderId: id });
  };

  return (
    <OrderEditor
      header={header}
      start={start}
      draftKey={draftKey}
      saveLabel={t('orderForm.publish')}
      onSave={save}
    />
  );
};

export default NewOrder;
