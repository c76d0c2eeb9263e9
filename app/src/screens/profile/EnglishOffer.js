import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner';
import { prefersEnglish } from '../../services/deviceLocale';
import { settingsChanged } from '../../store/settings';

/** The app starts in Spanish for everyone, so someone whose phone is in English is told, in English, that it has that too. */
const EnglishOffer = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  if (i18n.language === 'en' || !prefersEnglish()) return null;
  return (
    <Banner
      tone="info"
      icon="language-outline"
      text={t('profile.language.offer', { lng: 'en' })}
      action={{
        label: t('profile.language.accept', { lng: 'en' }),
        onPress: () => dispatch(settingsChanged({ language: 'en' })),
      }}
    />
  );
};

export default EnglishOffer;
