import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showDialog } from '../../components/DialogHost';
import SwitchRow from '../../components/SwitchRow';
import { showToast } from '../../components/ToastHost';
import {
  hasLocationPermission,
  openSystemSettings,
  requestPosition,
} from '../../services/location';

const ICON = 'location-outline';

/** The permission belongs to the system: the app can ask for it, but only the phone's settings take it back. */
const LocationRow = () => {
  const { t } = useTranslation();
  const [isAllowed, setIsAllowed] = useState(false);

  useEffect(() => {
    const check = () => hasLocationPermission().then(setIsAllowed);
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => foreground?.remove();
  }, []);

  const offerSettings = async reason => {
    const wantsThem = await showDialog({
      icon: ICON,
      title: t('account.location.title'),
      text: t(`account.location.${reason}`),
      confirmLabel: t('account.location.openSettings'),
    });
    if (wantsThem && !(await openSystemSettings()))
      showToast(t('account.location.noSettings'));
  };

  const change = async isWanted => {
    if (!isWanted) return offerSettings('toWithdraw');
    const { failure } = await requestPosition();
    if (failure === 'denied') return offerSettings('denied');
    if (failure) showToast(t('market.location.unavailable'), 'bad');
    setIsAllowed(!failure || (await hasLocationPermission()));
  };

  return (
    <SwitchRow
      icon={ICON}
      title={t('account.location.title')}
      subtitle={t('account.location.why')}
      value={isAllowed}
      onChange={change}
    />
  );
};

export default LocationRow;
