import { LIKED_POSTS_COUNTED, TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Note from '../../components/Note';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import PointsLine, { withSign } from './PointsLine';

const linesOf = (trust, t) => {
  const uncounted = trust.completedCount - trust.countedDeals;
  const perDeal = dotted(
    trust.partners > 0 && t('partners', { count: trust.partners }),
    t('perDeal', TRUST),
  );
  return {
    start: { title: t('start'), isBase: true },
    deals: {
      title: t('deals', { count: trust.completedCount }),
      detail:
        uncounted > 0
          ? `${perDeal}\n${t('uncounted', { count: uncounted })}`
          : perDeal,
    },
    activity: { title: t('activity'), detail: t('perPeriod', TRUST) },
    posts: {
      title: t(trust.likedPosts < LIKED_POSTS_COUNTED ? 'posts' : 'mostPosts', {
        count: trust.likedPosts,
      }),
      detail: t('perPost', TRUST),
    },
    reports: {
      title: t(trust.upheldReports > 0 ? 'reports' : 'noReports', {
        count: trust.upheldReports,
      }),
      detail: t('perReport', { points: withSign(TRUST.perUpheldReport) }),
    },
  };
};

/** The score, and under it its sum, which comes with the profile's `query`. */
const TrustCard = ({ profile: { trustScore }, query }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'deals.trust' });
  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('title')}
        </Text>
        <Row accessible>
          <Text variant="hero" color="accent">
            {trustScore}
          </Text>
          <Text variant="caption" color="soft">
            {t('outOf', TRUST)}
          </Text>
        </Row>
      </Row>
      <ProgressBar label={t('title')} fraction={trustScore / TRUST.max} />
      <Loaded query={query}>
        {({ trust }) => (
          <>
            {Object.entries(linesOf(trust, t)).map(([term, line]) => (
              <PointsLine key={term} {...line} points={trust.points[term]} />
            ))}
            {trust.sum !== trust.score && (
              <Note icon="information-circle-outline">
                {t('held', { sum: withSign(trust.sum) })}
              </Note>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
};

export default TrustCard;
