import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, List, ListRow, RowsCard, Screen } from '../../../components';
import { describeNotice, openNotice } from '../../../components/notifications/notice-kinds';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useMarkNotificationsRead, useNotifications } from '../../../services/notifications';
import { colors } from '../../../theme';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newest = notifications.data?.[0];

  // On leaving, so that what is new stays marked while it is being read.
  useFocusEffect(useCallback(() => () => markRead({}), [markRead]));

  return (
    <Screen
      fill
      title={t('notifications.title')}
      spoken={
        notifications.data &&
        (newest
          ? `${describeNotice(newest.kind).title}. ${t('notifications.tapToOpen')}`
          : t('notifications.emptyText'))
      }
    >
      <List
        query={notifications}
        items={notifications.data}
        empty={{ art: 'bell', title: t('notifications.emptyTitle'), text: t('notifications.emptyText') }}
        renderItem={(notice) => (
          <RowsCard>
            <ListRow
              {...describeNotice(notice.kind)}
              subtitle={formatDayAndTime(notice.at, now)}
              trailing={!notice.read && <Icon name="ellipse" size={10} color={colors.emergency} />}
              onPress={() => openNotice(navigator, 'patient', notice)}
            />
          </RowsCard>
        )}
      />
    </Screen>
  );
}
