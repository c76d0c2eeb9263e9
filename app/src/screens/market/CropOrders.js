const CropOrders = () => null;

export default CropOrders;
