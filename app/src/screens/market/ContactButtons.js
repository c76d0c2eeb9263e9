import { formatPhone } from '@feria/domain/phones';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import Button from '../../components/Button';
import { showDialog } from '../../components/DialogHost';
import Row from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useAsUser } from '../../hooks/useUser';
import { linkTo } from '../../navigation/links';
import { openDialer, openMessage } from '../../services/contact';
import { useContactOwnerMutation } from '../../store/orders';
import { selectUser } from '../../store/session';

/** The number comes only from the contact call. Where nothing opens with it, it is shown. */
const ContactButtons = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const asUser = useAsUser();
  const [askForPhone, isAsking] = useAction(useContactOwnerMutation);
  const [lastWay, setLastWay] = useState(null);

  // It names her, since the owner later picks by username who the deal was with. A guest has none until she signs in.
  const greeting = () =>
    t('market.contact.greeting', {
      username: selectUser(store.getState())?.username,
      title: order.title,
      link: linkTo('Order', { orderId: order.id }),
    });
  const ways = {
    message: phone => openMessage({ phone, text: greeting() }),
    call: openDialer,
  };

  const contact = async way => {
    setLastWay(way);
    const phone = (await askForPhone(order.id))?.data.phone;
    // On a slow line she may have left by now, and a dialer over another screen would startle her.
    if (!phone || !navigation.isFocused() || (await ways[way](phone))) return;
    showDialog({
      icon: 'call',
      title: formatPhone(phone),
      text: t('market.contact.number', order.owner),
    });
  };

  const button = way => ({
    label: t(`market.contact.${way}`),
    busy: isAsking && lastWay === way,
    onPress: () => asUser(() => contact(way)),
  });

  return (
    <Row wrap gap={12}>
      <Button grow icon="logo-whatsapp" {...button('message')} />
      <Button grow icon="call" kind="secondary" {...button('call')} />
    </Row>
  );
};

export default ContactButtons;
