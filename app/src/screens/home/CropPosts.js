const CropPosts = () => null;

export default CropPosts;
