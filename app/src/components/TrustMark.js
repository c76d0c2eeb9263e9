import { useTranslation } from 'react-i18next';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const TrustMark = ({ score, large }) => {
  const { t } = useTranslation();
  return (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={t('common.trustOf', { score })}
    >
      <Icon name="shield-half" size={large ? 20 : 15} color="accent" />
      <Text variant={large ? 'price' : 'label'} color="accent">
        {score}
      </Text>
    </Row>
  );
};

export default TrustMark;
