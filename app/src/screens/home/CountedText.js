import { characterCount } from '@feria/domain/text';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/form/TextField';
import { useFormat } from '../../hooks/useFormat';

/** The form's `text`, with a count of the characters used. It cuts nothing off: too long a paste is hers to shorten. */
const CountedText = ({ limit, ...field }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const used = characterCount(useFormikContext().values.text.trim());
  const hint = t('community.characters', {
    used: format.number(used),
    limit: format.number(limit),
  });
  return <TextField multiline name="text" hint={used > 0 && hint} {...field} />;
};

export default CountedText;
