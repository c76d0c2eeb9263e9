import { THEMES } from '@feria/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import ChipsField from '../../components/form/ChipsField';
import { selectSettings, settingsChanged } from '../../store/settings';

// Each is named in itself, so that she can find hers whichever one is on.
const LANGUAGES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

const AppearanceCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const bound = key => ({
    label: t(`account.settings.${key}`),
    value: settings[key],
    onChange: value => dispatch(settingsChanged({ [key]: value })),
  });
  const themes = THEMES.map(value => ({
    value,
    label: t(`account.themes.${value}`),
  }));
  return (
    <Card gap={14}>
      <ChipsField {...bound('language')} options={LANGUAGES} />
      <ChipsField {...bound('theme')} options={themes} />
    </Card>
  );
};

export default AppearanceCard;
