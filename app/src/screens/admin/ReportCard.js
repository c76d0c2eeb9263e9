import { HIDEABLE_TYPES } from '@feria/domain/reports';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import Note from '../../components/Note';
import Row from '../../components/Row';
import Text from '../../components/Text';
import ActionButton from './ActionButton';
import EntryCard from './EntryCard';
import ItemPreview from './ItemPreview';

const ReportCard = ({ entry }) => {
  const { t } = useTranslation();
  const { targetType, item, reporter, reason } = entry;
  const canHide =
    HIDEABLE_TYPES.includes(targetType) && item?.isHidden === false;
  return (
    <EntryCard
      entry={entry}
      badge={{
        tone: 'bad',
        icon: 'flag-outline',
        label: t('admin.kinds.report'),
      }}
    >
      <ItemPreview entry={entry} excerpt={entry.excerpt} />
      <Column>
        <Text variant="label" color="soft">
          {t('admin.reportedBy', {
            name: reporter?.username ?? t('common.deletedUser'),
          })}
        </Text>
        {Boolean(reason) && <Text selectable>{reason}</Text>}
      </Column>
      {entry.isPenalised && (
        <Note icon="information-circle-outline">{t('admin.penalised')}</Note>
      )}
      {canHide && (
        <Row wrap>
          <ActionButton action="upholdAndHide" entry={entry} kind="primary" />
          <ActionButton action="hide" entry={entry} />
        </Row>
      )}
      <Row wrap>
        <ActionButton
          action="uphold"
          entry={entry}
          kind={canHide ? 'secondary' : 'primary'}
        />
        <ActionButton action="dismiss" entry={entry} />
      </Row>
    </EntryCard>
  );
};

export default ReportCard;
