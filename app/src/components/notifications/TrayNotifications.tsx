import type { Notification } from '@furasira/contract/routes/notifications';
import { useEffect, type ReactNode } from 'react';
import { storedValue } from '../../context/stored-values';
import { useDevice } from '../../device';
import type { Notifier } from '../../device/notifier';
import { useNavigator } from '../../hooks/navigation';
import { i18n } from '../../i18n';
import { useAccount } from '../../services/account';
import { usePendingNotifications } from '../../services/notifications';
import { serverNow } from '../../services/server-clock';
import { describeNotice, openNotice } from './notice-kinds';

// Any nearer and the time could be past before the tray takes it.
const SHORTEST_DELAY_MS = 10_000;

const handedToTray = storedValue<string[]>('handedToTray', []);

async function matchTray(notifier: Notifier, pending: Notification[]): Promise<void> {
  const before = handedToTray.get();
  const ids = pending.map(({ id }) => id);
  await handedToTray.set(ids);
  for (const id of before) if (!ids.includes(id)) await notifier.withdraw(id);

  const fresh = pending.filter(({ id }) => !before.includes(id));
  if (fresh.length === 0 || !(await notifier.allow())) return;
  // The permission question may have stayed open past a withdrawal or a sign-out.
  for (const notice of fresh.filter(({ id }) => handedToTray.get().includes(id))) {
    const delay = new Date(notice.at).getTime() - serverNow().getTime();
    const words = { title: describeNotice(notice.kind).title, body: i18n.t('notifications.tapToOpen') };
    await notifier.show(notice, words, delay > SHORTEST_DELAY_MS ? Date.now() + delay : undefined);
  }
}

/** Hands each notification to the phone's tray once, reminders ahead of their time, and withdraws those read or cancelled. */
export function TrayNotifications(): ReactNode {
  const { notifier } = useDevice();
  const navigator = useNavigator();
  const { role } = useAccount();
  const pending = usePendingNotifications().data?.items;
  const ready = pending !== undefined;

  useEffect(() => {
    if (pending) void matchTray(notifier, pending);
  }, [notifier, pending]);

  useEffect(
    () => (ready ? notifier.onOpen((notice) => openNotice(navigator, role, notice)) : undefined),
    [ready, notifier, navigator, role],
  );

  return null;
}
