const AccountSync = () => null;

export default AccountSync;
