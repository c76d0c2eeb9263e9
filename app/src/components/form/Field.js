import { FormikContext } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useReveal } from '../../hooks/useReveal';
import Note from '../Note';
import Text from '../Text';

/** The label above a control, and under it the text of its `error` code or else its `hint`. */
const Field = ({
  label,
  optional,
  hint,
  error,
  isFocused,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useRef(null);
  const { reveal, follow } = useReveal();
  const { submitCount, isSubmitting } = useContext(FormikContext) ?? {};

  useEffect(() => {
    if (isFocused) return follow(view.current);
  }, [isFocused, follow]);

  const revealError = useEffectEvent(() => error && reveal(view.current));
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) revealError();
  }, [submitCount, isSubmitting]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label">
          {optional ? t('common.optional', { label }) : label}
        </Text>
      )}
      {children}
      {error ? (
        // On a phone only a View can be a live region.
        <View aria-live="polite">
          <Note icon="alert-circle" color="danger" accessible role="alert">
            {format.error(error)}
          </Note>
        </View>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="soft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });

export default Field;
