import { NOTIFICATION_GROUPS } from '@feria/domain/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Note from '../../components/Note';
import Page from '../../components/Page';
import SwitchRow from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import { useEditAccountMutation } from '../../store/account';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  const [editAccount, isSaving] = useAction(useEditAccountMutation);
  const [wanted, setWanted] = useState(user.mutedNotifications);
  // A switch moves at once, and moves back if the save fails.
  const muted = isSaving ? wanted : user.mutedNotifications;

  const change = (group, isOn) => {
    const mutedNotifications = isOn
      ? muted.filter(other => other !== group)
      : [...muted, group];
    setWanted(mutedNotifications);
    editAccount({ mutedNotifications });
  };

  return (
    <Page
      header={
        <Header
          title={t('account.notifications.title')}
          subtitle={t('account.notifications.subtitle')}
        />
      }
    >
      <Card>
        {NOTIFICATION_GROUPS.map(group => (
          <SwitchRow
            key={group}
            title={t(`account.notifications.${group}.title`)}
            subtitle={t(`account.notifications.${group}.text`)}
            value={!muted.includes(group)}
            onChange={isOn => change(group, isOn)}
          />
        ))}
      </Card>
      <Note icon="information-circle-outline">
        {t('account.notifications.whenOpen')}
      </Note>
    </Page>
  );
};

export default NotificationSettingsScreen;
