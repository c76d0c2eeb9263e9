const WatchedCrops = () => null;

export default WatchedCrops;
