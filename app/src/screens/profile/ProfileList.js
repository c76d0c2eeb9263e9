import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListPage from '../../components/ListPage';
import Segments from '../../components/Segments';
import { useOrdersInfiniteQuery } from '../../store/orders';
import { usePostsOfInfiniteQuery } from '../../store/posts';
import LinkRow from '../account/LinkRow';
import RecentDeals from '../deals/RecentDeals';
import TrustCard from '../deals/TrustCard';
import TrustTips from '../deals/TrustTips';
import PostCard from '../home/PostCard';
import OrderCard from '../market/OrderCard';
import FollowButton from './FollowButton';
import Introduction from './Introduction';
import ProfileHeader from './ProfileHeader';
import { useProfileLine } from './useProfileLine';

const TABS = {
  orders: {
    icon: 'storefront-outline',
    form: 'OrderForm',
    render: order => <OrderCard order={order} showStatus />,
  },
  posts: {
    icon: 'chatbubbles-outline',
    form: 'PostForm',
    render: post => <PostCard post={post} />,
  },
};

/** Who the person is, their trust, and then their orders or their posts. Her own shows before `query` answers. */
const ProfileList = ({ query, profile, isOwn, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { username } = profile;
  const line = useProfileLine(profile);
  const [tab, setTab] = useState('orders');
  const list = {
    orders: useOrdersInfiniteQuery({ owner: username }),
    posts: usePostsOfInfiniteQuery(username, { skip: tab !== 'posts' }),
  }[tab];

  const { icon, form, render } = TABS[tab];
  const create = {
    kind: 'secondary',
    label: t(`profile.${tab}.create`),
    onPress: () => navigation.navigate(form),
  };

  return (
    <ListPage
      header={
        <ProfileHeader
          person={profile}
          title={username}
          subtitle={line}
          actions={actions}
        />
      }
      query={list}
      onRefresh={() => Promise.all([query.refetch(), list.refetch()])}
      renderItem={render}
      top={
        <>
          <Introduction profile={profile} />
          {profile.isAdmin && (
            <Card>
              <LinkRow to="Admin" />
            </Card>
          )}
          <TrustCard profile={profile} query={query} />
          {isOwn && profile.trust && <TrustTips trust={profile.trust} />}
          {!isOwn && <FollowButton profile={profile} />}
          {profile.completedCount > 0 && <RecentDeals username={username} />}
          <Segments
            label={t('profile.activity')}
            options={Object.keys(TABS).map(value => ({
              value,
              label: t(`profile.${value}.title`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      empty={
        <EmptyState
          icon={icon}
          title={t(`profile.${tab}.none`)}
          action={isOwn && create}
        />
      }
    />
  );
};

export default ProfileList;
