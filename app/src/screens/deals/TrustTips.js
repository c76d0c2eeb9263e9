import { termsToRaise, TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { withSign } from './PointsLine';

const TIPS = {
  deals: { icon: 'people-outline', points: TRUST.perDeal },
  activity: { icon: 'calendar-outline', points: TRUST.perPeriod },
  posts: { icon: 'heart-outline', points: TRUST.perLikedPost },
};

const TrustTips = ({ trust }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'deals.tips' });
  const format = useFormat();
  const terms = termsToRaise(trust.points);
  if (terms.length === 0) return null;
  // Opening her own profile is activity, so her next point always has a date.
  const date = format.instant(trust.nextActivityPointAt);
  return (
    <Card title={t('title')} gap={4}>
      {terms.map(term => (
        <ListRow
          key={term}
          icon={TIPS[term].icon}
          title={t(`${term}.title`)}
          subtitle={t(`${term}.text`, { date })}
          right={
            <Text variant="strong" color="accent">
              {withSign(TIPS[term].points)}
            </Text>
          }
        />
      ))}
    </Card>
  );
};

export default TrustTips;
