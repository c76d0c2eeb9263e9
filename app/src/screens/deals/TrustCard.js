const TrustCard = () => null;

export default TrustCard;
