import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { SPACE } from '../../theme';
import { useWording } from './useWording';

const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, icon, tone } = useWording()(notification);
  const { read, createdAt } = notification;
  return (
    <Card onPress={() => onPress(notification)}>
      <Row gap={SPACE.gap} style={styles.row}>
        <IconTile round icon={icon} tone={read ? 'plain' : tone} />
        <Column fill>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          {Boolean(body) && (
            <Text variant="caption" color="soft">
              {body}
            </Text>
          )}
          <Row wrap spread>
            <Text variant="caption" color="soft">
              {format.ago(createdAt)}
            </Text>
            {!read && <Badge tone="good" label={t('notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

export default NotificationCard;
