import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import PersonRow from '../../components/PersonRow';
import { useFormat } from '../../hooks/useFormat';
import PointsNote from './PointsNote';

const CandidateCard = ({ candidate, ...press }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const touches = ['commentedAt', 'contactedAt']
    .filter(touch => candidate[touch])
    .map(touch =>
      t(`deals.picker.${touch}`, { when: format.ago(candidate[touch]) }),
    );
  return (
    <Card gap={4} {...press}>
      <PersonRow
        person={candidate}
        subtitle={touches.join('\n')}
        onPress={undefined}
      />
      {candidate.pairCountsAgainAt && (
        <PointsNote countsAgainAt={candidate.pairCountsAgainAt} />
      )}
    </Card>
  );
};

export default CandidateCard;
