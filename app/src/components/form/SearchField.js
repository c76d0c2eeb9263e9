import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceSheet from '../ChoiceSheet';
import Touchable from '../Touchable';
import ChoiceBox from './ChoiceBox';
import Field from './Field';
import { useBoundField } from './useBoundField';

/** A choice from a list too long to scroll. `textOf(value)` names the chosen one; `search` is ChoiceSheet's. */
const SearchField = ({
  label,
  optional,
  hint,
  placeholder,
  textOf,
  search,
  searchLabel,
  style,
  ...binding
}) => {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField(binding);
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? textOf(value) : '';
  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      style={style}
    >
      <Touchable
        label={`${label}: ${text || (placeholder ?? t('common.choose'))}`}
        onPress={() => setIsOpen(true)}
      >
        <ChoiceBox
          text={text}
          placeholder={placeholder}
          icon="search"
          hasError={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={label}
          searchLabel={searchLabel}
          search={search}
          value={value}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default SearchField;
