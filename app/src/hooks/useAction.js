import { showToast } from '../components/ToastHost';
import { useFormat } from './useFormat';

/**
 * Wraps a mutation hook for a button: `[run, isBusy]`. A failure is shown to the user and makes `run` resolve to null;
 * otherwise it resolves to `{ data }`.
 */
export const useAction = useMutation => {
  const format = useFormat();
  const [mutate, { isLoading }] = useMutation();
  const run = async argument => {
    const result = await mutate(argument);
    if (!result.error) return result;
    // After a 401 she is already on her way to Sign-in.
    if (result.error.code && result.error.status !== 401)
      showToast(format.error(result.error.code), 'bad');
    return null;
  };
  return [run, isLoading];
};
