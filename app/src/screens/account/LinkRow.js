import ListRow from '../../components/ListRow';
import { useLink } from './useLink';

const LinkRow = ({ to, subtitle }) => (
  <ListRow {...useLink(to)} subtitle={subtitle} />
);

export default LinkRow;
