const OrderDeal = () => null;

export default OrderDeal;
