import { FormikContext } from 'formik';
import { useContext } from 'react';

/**
 * A field's `{ value, onChange, onBlur, error }`: from the surrounding Form when it has a `name`, and otherwise from
 * its own props. An error shows once she has left the field or tried to save.
 */
export const useBoundField = ({ name, value, onChange, error }) => {
  const form = useContext(FormikContext);
  if (!name) return { value, onChange, error };
  const isChecked = form.touched[name] || form.submitCount > 0;
  return {
    value: form.values[name],
    onChange: onChange ?? (changed => form.setFieldValue(name, changed)),
    onBlur: () =>
      form.values[name] !== '' && form.setFieldTouched(name, true, false),
    error: isChecked ? form.errors[name] : undefined,
  };
};
