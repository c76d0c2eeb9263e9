import { useTranslation } from 'react-i18next';
import Price from '../../components/Price';
import Text from '../../components/Text';

const AskingPrice = ({ order, variant = 'price' }) => {
  const { t } = useTranslation();
  const dollars = order.price ?? order.payRate;
  if (dollars)
    return (
      <Price
        variant={variant}
        dollars={dollars}
        suffix={t(`market.per.${order.priceUnit}`)}
      />
    );
  return (
    <Text variant={variant === 'hero' ? 'title' : 'heading'} color="accent">
      {t('market.toAgree')}
    </Text>
  );
};

export default AskingPrice;
