import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useUser';
import { useEditAccountMutation, useMeQuery } from '../../store/account';
import { selectSettings } from '../../store/settings';

/** Whenever there is a signal, reloads the account and stores this phone's language and theme in it. */
const AccountSync = () => {
  const user = useUser();
  const canSync = useIsOnline() && user !== null;
  const { language, theme } = useSelector(selectSettings);
  const [editAccount] = useEditAccountMutation();
  useMeQuery(undefined, { skip: !canSync });

  const isBehind =
    canSync && (user.language !== language || user.theme !== theme);
  useEffect(() => {
    if (isBehind) editAccount({ language, theme });
  }, [isBehind, editAccount, language, theme]);
  return null;
};

export default AccountSync;
