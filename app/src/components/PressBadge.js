import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const PressBadge = ({ style }) => {
  const { t } = useTranslation();
  return (
    <Badge
      tone="info"
      icon="checkmark-circle"
      label={t('common.press')}
      style={style}
    />
  );
};

export default PressBadge;
