import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { finishSignIn } from '../../navigation/signIn';
import { signedIn } from '../../store/session';

/** A form that ends with her signed in and back at what she was doing. `send` is a mutation's trigger. */
export const useSessionForm = ({ send, ...options }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useForm({
    ...options,
    onSubmit: async values => {
      dispatch(signedIn(await send(values).unwrap()));
      // Over a slow signal she may have gone back before the answer came.
      if (navigation.isFocused()) finishSignIn();
    },
  });
};
