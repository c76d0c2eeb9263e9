const Bell = () => null;

export default Bell;
