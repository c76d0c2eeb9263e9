import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Gallery from '../../components/Gallery';
import Row from '../../components/Row';
import Text from '../../components/Text';

const ROUTES = {
  order: orderId => ['Order', { orderId }],
  post: postId => ['Post', { postId }],
};

const stateOf = (item, excerpt) => {
  if (!item) return 'deleted';
  if (item.isHidden) return 'hidden';
  return item.excerpt === excerpt ? null : 'edited';
};

/** What was reported or hidden, as `excerpt` recorded it, and a way to the item (for a comment, to its thread). */
const ItemPreview = ({ entry: { targetType, targetId, item }, excerpt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = stateOf(item, excerpt);
  const { type, id } = item?.parent ?? { type: targetType, id: targetId };
  const route = item && ROUTES[type]?.(id);
  return (
    <Card inset>
      <Row wrap spread>
        <Text variant="label" color="soft">
          {t(`admin.items.${targetType}`)}
        </Text>
        {state && <Badge tone="warning" label={t(`admin.states.${state}`)} />}
      </Row>
      {Boolean(excerpt) && <Text selectable>{excerpt}</Text>}
      {item && !item.isHidden && <Gallery photos={item.photos} />}
      {route && (
        <Button
          small
          kind="quiet"
          icon="open-outline"
          label={t(`admin.open.${type}`)}
          onPress={() => navigation.push(...route)}
        />
      )}
    </Card>
  );
};

export default ItemPreview;
