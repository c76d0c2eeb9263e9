import { directionOf } from '@feria/domain/prices';
import Badge from '../../components/Badge';
import { useFormat } from '../../hooks/useFormat';

const LOOKS = {
  up: { tone: 'good', icon: 'arrow-up' },
  down: { tone: 'bad', icon: 'arrow-down' },
  flat: { tone: 'plain' },
};

const ChangeBadge = ({ change, style }) => {
  const format = useFormat();
  return (
    <Badge
      {...LOOKS[directionOf(change)]}
      label={change === null ? '—' : format.percent(change)}
      style={style}
    />
  );
};

export default ChangeBadge;
