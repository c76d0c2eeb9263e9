import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';

const CHOICES = [
  { key: 'order', icon: 'storefront-outline', screen: 'OrderForm' },
  { key: 'post', icon: 'chatbubbles-outline', screen: 'PostForm' },
];

const CreateSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('community.create.title')} onClose={onClose}>
      {CHOICES.map(({ key, icon, screen }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`community.create.${key}.title`)}
          subtitle={t(`community.create.${key}.text`)}
          onPress={() => {
            onClose();
            navigation.push(screen);
          }}
        />
      ))}
    </Sheet>
  );
};

export default CreateSheet;
