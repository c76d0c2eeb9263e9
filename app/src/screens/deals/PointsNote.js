import { TRUST } from '@feria/domain/trust';
import { useTranslation } from 'react-i18next';
import Note from '../../components/Note';
import { useFormat } from '../../hooks/useFormat';

/** What a deal will do to both scores if it is confirmed now. */
const PointsNote = ({ countsAgainAt }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Note icon="shield-half">
      {countsAgainAt
        ? t('deals.wouldNotCount', { date: format.instant(countsAgainAt) })
        : t('deals.wouldCount', { points: TRUST.perDeal })}
    </Note>
  );
};

export default PointsNote;
