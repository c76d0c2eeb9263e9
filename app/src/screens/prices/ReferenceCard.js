const ReferenceCard = () => null;

export default ReferenceCard;
