import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Ornament from '../../components/Ornament';
import PersonRow from '../../components/PersonRow';
import Row from '../../components/Row';
import TrustMark from '../../components/TrustMark';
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
        right={
          <Row gap={4}>
            <TrustMark large score={candidate.trustScore} />
            <Ornament>
              <Icon name="chevron-forward" />
            </Ornament>
          </Row>
        }
        onPress={undefined}
      />
      {candidate.pairCountsAgainAt && (
        <PointsNote countsAgainAt={candidate.pairCountsAgainAt} />
      )}
    </Card>
  );
};

export default CandidateCard;
