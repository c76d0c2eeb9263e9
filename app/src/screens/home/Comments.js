const Comments = () => null;

export default Comments;
