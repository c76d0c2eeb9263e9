import IconButton from '../../components/IconButton';
import { useLink } from '../account/useLink';

const HeaderLink = ({ to }) => {
  const { icon, title, onPress } = useLink(to);
  return <IconButton onHeader icon={icon} label={title} onPress={onPress} />;
};

export default HeaderLink;
