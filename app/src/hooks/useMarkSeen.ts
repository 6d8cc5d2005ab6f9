import { useEffect } from 'react';
import { useMarkNotificationsRead, usePendingNotifications } from '../services/notifications';
import { useNavigator } from './navigation';

/** News about what a screen shows leaves the bell when the user leaves that screen. */
export function useMarkSeen(subjectId: string | undefined): void {
  const navigator = useNavigator();
  const { mutate: markRead } = useMarkNotificationsRead();
  const hasNews = usePendingNotifications().data?.items.some(
    (notice) => notice.delivered && notice.subjectId === subjectId,
  );

  useEffect(() => {
    if (!hasNews) return undefined;
    return navigator.addListener('beforeRemove', () => markRead({ query: { subjectId } }));
  }, [hasNews, markRead, navigator, subjectId]);
}
