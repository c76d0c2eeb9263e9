import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Text from '../../components/Text';
import ActionButton from './ActionButton';
import EntryCard from './EntryCard';

const BadgeRequestCard = ({ entry }) => {
  const { t } = useTranslation();
  const label = t('admin.kinds.press_request');
  return (
    <EntryCard
      entry={entry}
      badge={{ tone: 'info', icon: 'newspaper-outline', label }}
    >
      <Text color="soft">{t('admin.badgeHint')}</Text>
      <Row wrap>
        <ActionButton action="grant" entry={entry} kind="primary" />
        <ActionButton action="refuse" entry={entry} />
      </Row>
    </EntryCard>
  );
};

export default BadgeRequestCard;
