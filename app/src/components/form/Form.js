import { FormikProvider } from 'formik';

/** Gives the fields inside it the `form` of `useForm`. Put it round the Page, so that the footer's button has it too. */
const Form = ({ form, children }) => (
  <FormikProvider value={form}>{children}</FormikProvider>
);

export default Form;
