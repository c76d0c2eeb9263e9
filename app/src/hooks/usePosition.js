import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../components/ToastHost';
import { hasLocationPermission, requestPosition } from '../services/location';
import { positionChanged, selectPosition } from '../store/position';

const pointOrNull = result => (result.failure ? null : result);

/** `[locate, isLocating]`. `locate()` may prompt; it gives the rounded position, or says why not and gives null. */
export const useLocate = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const locate = async () => {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);
    if (result.failure) showToast(t(`market.location.${result.failure}`));
    return dispatch(positionChanged(pointOrNull(result))).payload;
  };
  return [locate, isLocating];
};

/** Her position if she has already allowed it, read again each time the screen shows; otherwise null. Never prompts. */
export const useAllowedPosition = () => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      hasLocationPermission()
        .then(isAllowed =>
          isAllowed ? requestPosition() : { failure: 'denied' },
        )
        // A fix that fails for a moment leaves the last one standing.
        .then(
          result =>
            result.failure === 'unavailable' ||
            dispatch(positionChanged(pointOrNull(result))),
        );
    }, [dispatch]),
  );
  return useSelector(selectPosition);
};
