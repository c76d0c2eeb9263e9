import { ACCOUNT } from '@feria/domain/accounts';
import { DAY } from '@feria/domain/time';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from './ActionButton';
import EntryCard from './EntryCard';

// Their profile is gone already.
const WITHOUT_LINK = { onPress: undefined };

const DeletionRequestCard = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('admin.kinds.deletion_request');
  const purgeAt = Date.parse(entry.createdAt) + ACCOUNT.purgeDays * DAY;
  return (
    <EntryCard
      entry={entry}
      badge={{ tone: 'warning', icon: 'trash-outline', label }}
      person={WITHOUT_LINK}
    >
      <Text color="soft">
        {t('admin.deletionHint', { date: format.instant(purgeAt) })}
      </Text>
      <Row>
        <ActionButton action="approve" entry={entry} kind="danger" />
      </Row>
    </EntryCard>
  );
};

export default DeletionRequestCard;
