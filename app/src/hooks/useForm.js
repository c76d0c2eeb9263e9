import { nanoid } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { reportError } from '../services/crashReports';
import { draftDropped, draftSaved, selectDraft } from '../store/drafts';

const sameValues = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Formik, with errors as the codes of `domain/errors`, for `<Form>`.
 *
 * `onSubmit(values, { requestKey, form })` lets the server's refusal throw: field errors then appear under their
 * fields, and any other beside the button. With a `draftKey` the form saves itself on the phone until it is sent;
 * `requestKey` is saved with it, so that a save repeated after a restart is still the same request.
 */
export const useForm = ({ initialValues, validate, onSubmit, draftKey }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const [blank] = useState(initialValues);
  const [draft] = useState(
    () => draftKey && selectDraft(store.getState(), draftKey),
  );
  const [isRestored, setIsRestored] = useState(Boolean(draft));
  // A form sent while PhotosField shrinks photos would go without them.
  const [isShrinking, setIsShrinking] = useState(false);
  const requestKey = useRef(draft?.requestKey ?? nanoid());

  const form = useFormik({
    initialValues: { ...blank, ...draft?.values },
    validate,
    onSubmit: async (values, { setErrors, setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(values, { requestKey: requestKey.current, form });
        forgetDraft();
      } catch (error) {
        if (error instanceof Error) reportError(error);
        // What this key made has since been deleted, so the next save is a new request.
        if (error.status === 404) requestKey.current = nanoid();
        if (error.fields) setErrors(error.fields);
        setStatus(error.fields ? undefined : (error.code ?? 'internal'));
      }
    },
  });

  const forgetDraft = () => {
    requestKey.current = nanoid();
    if (draftKey) dispatch(draftDropped(draftKey));
    setIsRestored(false);
  };

  const { values } = form;
  useEffect(() => {
    if (!draftKey) return;
    const saved = draftSaved({
      key: draftKey,
      draft: { values, requestKey: requestKey.current },
    });
    dispatch(sameValues(values, blank) ? draftDropped(draftKey) : saved);
  }, [blank, dispatch, draftKey, values]);

  const discardDraft = () => {
    form.resetForm({ values: blank });
    forgetDraft();
  };

  return {
    ...form,
    hasDraft: Boolean(draftKey),
    isRestored,
    discardDraft,
    isShrinking,
    setIsShrinking,
  };
};
