import { FEED_TABS } from '@feria/domain/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CreateButton from '../../components/CreateButton';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListPage from '../../components/ListPage';
import Segments from '../../components/Segments';
import { useFeedInfiniteQuery } from '../../store/posts';
import OrderCard from '../market/OrderCard';
import Bell from '../notifications/Bell';
import CreateSheet from './CreateSheet';
import PostCard from './PostCard';

const EMPTY_ICONS = {
  all: 'leaf-outline',
  orders: 'storefront-outline',
  posts: 'chatbubbles-outline',
  news: 'newspaper-outline',
};

const renderItem = item =>
  item.type === 'order' ? <OrderCard order={item} /> : <PostCard post={item} />;

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const [isCreating, setIsCreating] = useState(false);
  const feed = useFeedInfiniteQuery({ tab });

  const tabs = FEED_TABS.map(value => ({
    value,
    label: t(`community.tabs.${value}`),
  }));
  const seePrices = {
    label: t('community.seePrices'),
    onPress: () => navigation.navigate('PricesTab'),
  };

  return (
    <>
      <ListPage
        header={
          <Header
            title="Feria"
            subtitle={t('community.tagline')}
            actions={<Bell />}
          />
        }
        top={
          <Segments
            label={t('community.tabsLabel')}
            options={tabs}
            value={tab}
            onChange={setTab}
          />
        }
        query={feed}
        listKey={tab}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            title={t(`community.empty.${tab}.title`)}
            text={t(`community.empty.${tab}.text`)}
            action={tab === 'all' && seePrices}
          />
        }
        floating={
          <CreateButton
            label={t('community.create.label')}
            onPress={() => setIsCreating(true)}
          />
        }
      />
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </>
  );
};

export default HomeScreen;
