import { priceIn } from '@feria/domain/units';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useReference } from '../../hooks/useReference';
import { selectSettings } from '../../store/settings';
import AskingPrice from '../market/AskingPrice';
import { useOrderWords } from '../market/useOrderWords';
import ReferenceCard from '../prices/ReferenceCard';
import { isProduce } from './orderValues';

/** Her figures as they were understood, with the total, and the official price in her unit where it converts. */
const TermsEcho = ({ order }) => {
  const { t } = useTranslation();
  const words = useOrderWords();
  const { province } = useSelector(selectSettings);
  const reference = useReference({
    cropId: isProduce(order.kind) ? order.cropId : null,
    province: order.province ?? province,
  });
  const inHerUnit = priceIn(reference?.usdPerKg, order.priceUnit, order.packKg);
  const hasPrice = Boolean((order.price ?? order.payRate) && order.priceUnit);
  const terms = words.terms(order);

  return (
    <>
      {(hasPrice || Boolean(terms)) && (
        <Card inset gap={2} aria-live="polite">
          <Text variant="caption" color="soft">
            {t('orderForm.understood')}
          </Text>
          {hasPrice && <AskingPrice order={order} />}
          {Boolean(terms) && <Text variant="strong">{terms}</Text>}
        </Card>
      )}
      {reference && (
        <ReferenceCard
          reference={reference}
          dollars={inHerUnit ?? reference.latestPrice}
          unitLabel={t(
            `market.per.${inHerUnit ? order.priceUnit : reference.unit}`,
          )}
        />
      )}
    </>
  );
};

export default TermsEcho;
