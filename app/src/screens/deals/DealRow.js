import { useNavigation } from '@react-navigation/native';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useDealTexts } from './useDealTexts';

/** One of her own deals, leading to its screen. */
const DealRow = ({ deal }) => {
  const navigation = useNavigation();
  const { icon, tone, title, headline, date, say } = useDealTexts(deal);
  return (
    <ListRow
      left={<IconTile icon={icon} tone={tone} size={40} />}
      title={title}
      subtitle={headline}
      onPress={() => navigation.push('Deal', { completionId: deal.id })}
    >
      <Text variant="label" color="soft">
        {deal.status === 'requested' ? say('before') : date}
      </Text>
    </ListRow>
  );
};

export default DealRow;
