import { canonical } from '@feria/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import Page from '../../components/Page';
import SearchBar from '../../components/search/SearchBar';
import SearchScope from '../../components/search/SearchScope';
import Segments from '../../components/Segments';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useUser';
import {
  useAdminHistoryInfiniteQuery,
  useAdminQueueInfiniteQuery,
} from '../../store/moderation';
import { SPACE } from '../../theme';
import BadgeHolder from './BadgeHolder';
import BadgeRequestCard from './BadgeRequestCard';
import DeletionRequestCard from './DeletionRequestCard';
import HistoryCard from './HistoryCard';
import ReportCard from './ReportCard';

const TABS = ['queue', 'history'];

const QUEUE_CARDS = {
  report: ReportCard,
  press_request: BadgeRequestCard,
  deletion_request: DeletionRequestCard,
};

// The key keeps a recycled row from showing another entry's busy button.
const renderEntry = entry => {
  const Entry = QUEUE_CARDS[entry.type] ?? HistoryCard;
  return <Entry key={entry.id} entry={entry} />;
};

const ModeratorLists = ({ username }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('queue');
  const isQueue = tab === 'queue';
  const queue = useAdminQueueInfiniteQuery(undefined, { skip: !isQueue });
  const history = useAdminHistoryInfiniteQuery({ username }, { skip: isQueue });
  return (
    <ListPage
      header={<Header title={t('admin.title')} />}
      query={isQueue ? queue : history}
      listKey={tab + username}
      top={
        <Column gap={SPACE.gap}>
          <Segments
            label={t('admin.title')}
            options={TABS.map(value => ({
              value,
              label: t(`admin.${value}.tab`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {!isQueue && <SearchBar plain label={t('admin.search')} />}
          {!isQueue && username !== '' && <BadgeHolder username={username} />}
        </Column>
      }
      renderItem={renderEntry}
      empty={
        <EmptyState
          icon={isQueue ? 'checkmark-done-outline' : 'time-outline'}
          title={t(`admin.${tab}.emptyTitle`)}
          text={t(`admin.${tab}.emptyText`)}
        />
      }
    />
  );
};

const AdminScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [searched, setSearched] = useState('');
  if (useUser().isAdmin)
    return (
      <SearchScope onPause={setSearched}>
        <ModeratorLists username={canonical(searched)} />
      </SearchScope>
    );
  return (
    <Page header={<Header title={t('admin.title')} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('admin.moderatorsOnly')}
        text={format.error('forbidden')}
      />
    </Page>
  );
};

export default AdminScreen;
