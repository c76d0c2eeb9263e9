import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection';

export const useIsOnline = () => useSelector(selectIsOnline);
