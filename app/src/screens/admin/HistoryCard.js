import { useTranslation } from 'react-i18next';
import Note from '../../components/Note';
import Row from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from './ActionButton';
import EntryCard from './EntryCard';
import ItemPreview from './ItemPreview';

const UNDO = { uphold: 'reverse', hide: 'unhide', grant_press: 'revoke' };
const TONES = { uphold: 'bad', hide: 'warning', grant_press: 'info' };

const HistoryCard = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, canUndo, moderator, report, item } = entry;
  const excerpt = (report ?? item)?.excerpt;
  const badge = {
    label: t(`admin.recorded.${action}`),
    tone: canUndo ? TONES[action] : 'plain',
  };
  return (
    <EntryCard entry={entry} badge={badge}>
      {excerpt !== undefined && <ItemPreview entry={entry} excerpt={excerpt} />}
      {Boolean(report?.reason) && (
        <Note icon="flag-outline">{report.reason}</Note>
      )}
      <Note icon="shield-outline">
        {t('admin.doneBy', {
          name: moderator?.username ?? t('common.deletedUser'),
          date: format.instant(entry.createdAt),
        })}
      </Note>
      {canUndo && (
        <Row>
          <ActionButton action={UNDO[action]} entry={entry} />
        </Row>
      )}
    </EntryCard>
  );
};

export default HistoryCard;
