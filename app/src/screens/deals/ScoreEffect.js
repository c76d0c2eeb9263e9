import { TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import PointsLine from './PointsLine';
import { useDealTexts } from './useDealTexts';

const gainOf = ({ before, after }) => after - before;

const reasonFor = deal => {
  if (deal.status !== 'confirmed') return 'unconfirmed';
  if (!deal.isCounted) return 'tooSoon';
  const isHeld = [deal.score, deal.partnerScore].some(
    score => score && gainOf(score) < TRUST.perDeal,
  );
  return isHeld ? 'held' : 'counted';
};

/** What a finished deal did to each party's score, or why it did nothing. */
const ScoreEffect = ({ deal }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useDealTexts(deal);
  const line = (title, score) =>
    score && (
      <PointsLine
        title={title}
        detail={t(`deals.effect.${gainOf(score) ? 'change' : 'same'}`, score)}
        points={gainOf(score)}
      />
    );
  return (
    <Card title={t('deals.trust.title')}>
      <Text color="soft">
        {t(`deals.effect.${reasonFor(deal)}`, {
          points: TRUST.perDeal,
          date:
            deal.pairCountsAgainAt && format.instant(deal.pairCountsAgainAt),
        })}
      </Text>
      {line(t('deals.effect.you'), deal.score)}
      {line(name, deal.partnerScore)}
    </Card>
  );
};

export default ScoreEffect;
