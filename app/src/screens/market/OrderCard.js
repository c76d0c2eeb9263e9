const OrderCard = () => null;

export default OrderCard;
