const LiveNotifications = () => null;

export default LiveNotifications;
