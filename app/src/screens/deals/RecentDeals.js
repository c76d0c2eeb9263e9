const RecentDeals = () => null;

export default RecentDeals;
