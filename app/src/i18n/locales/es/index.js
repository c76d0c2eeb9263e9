import account from './account';
import admin from './admin';
import common from './common';
import community from './community';
import deals from './deals';
import market from './market';
import notifications from './notifications';
import orderForm from './orderForm';
import prices from './prices';
import profile from './profile';

export default {
  account,
  admin,
  common,
  community,
  deals,
  market,
  notifications,
  orderForm,
  prices,
  profile,
};
