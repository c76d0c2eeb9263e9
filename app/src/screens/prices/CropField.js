const CropField = () => null;

export default CropField;
