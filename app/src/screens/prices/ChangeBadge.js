import { directionOf } from '@feria/domain/prices';
import { memo } from 'react';
import Badge from '../../components/Badge';
import { useSeriesText } from './useSeriesText';

const LOOKS = {
  up: { tone: 'good', icon: 'arrow-up' },
  down: { tone: 'bad', icon: 'arrow-down' },
  flat: { tone: 'plain' },
};

export const DirectionBadge = memo(({ direction, ...props }) => (
  <Badge {...LOOKS[direction]} {...props} />
));

const ChangeBadge = ({ series, style }) => (
  <DirectionBadge
    direction={directionOf(series.changePct)}
    label={useSeriesText().change(series)}
    style={style}
  />
);

export default ChangeBadge;
