import type { Role } from '@furasira/contract/rules/accounts';
import type { ComponentType } from 'react';
import type { IconName } from '../components';
import type { tabs } from '../i18n/messages/tabs';
import type { ListedScreen } from './screen-table';
import {
  CasesToSettle,
  OrdersToPrepare,
  ParcelsToCarry,
  PatientsWaiting,
  RequestsToQuote,
  UnreadThreads,
  VisitsToConfirm,
} from './waiting-work';

type FilledIcon<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface Tab {
  screen: ListedScreen;
  icon: FilledIcon;
  label: keyof typeof tabs;
  /** Counts the work that waits there. */
  Badge?: ComponentType;
}

export interface RoleTabs {
  tabs: Tab[];
  /** The role's main act, on the raised button. */
  raised?: Tab;
}

const account: Tab = { screen: 'Account', icon: 'person-circle', label: 'account' };
const slots: Tab = { screen: 'SlotEditor', icon: 'time', label: 'slots' };

export const ROLE_TABS: Record<Role, RoleTabs> = {
  patient: {
    tabs: [
      { screen: 'Home', icon: 'home', label: 'home' },
      { screen: 'Tracking', icon: 'pulse', label: 'tracking' },
      { screen: 'Record', icon: 'folder', label: 'record' },
      account,
    ],
    raised: { screen: 'Capture', icon: 'camera', label: 'photograph' },
  },
  pharmacy: {
    tabs: [
      { screen: 'QuoteInbox', icon: 'document-text', label: 'quotes', Badge: RequestsToQuote },
      { screen: 'OrderQueue', icon: 'bag-handle', label: 'orders', Badge: OrdersToPrepare },
      { screen: 'MyPharmacy', icon: 'storefront', label: 'pharmacy' },
      account,
    ],
    raised: { screen: 'Scan', icon: 'scan', label: 'scan' },
  },
  courier: {
    tabs: [
      { screen: 'Deliveries', icon: 'bicycle', label: 'deliveries', Badge: ParcelsToCarry },
      { screen: 'CourierDay', icon: 'stats-chart', label: 'day' },
      account,
    ],
  },
  doctor: {
    tabs: [
      { screen: 'Agenda', icon: 'calendar', label: 'agenda', Badge: PatientsWaiting },
      slots,
      { screen: 'Threads', icon: 'chatbubbles', label: 'messages', Badge: UnreadThreads },
      account,
    ],
  },
  provider: {
    tabs: [
      { screen: 'ProviderVisits', icon: 'calendar', label: 'bookings', Badge: VisitsToConfirm },
      slots,
      account,
    ],
  },
  reviewer: { tabs: [{ screen: 'SheetQueue', icon: 'reader', label: 'sheets' }, account] },
  support: {
    tabs: [
      { screen: 'ComplaintDesk', icon: 'chatbox-ellipses', label: 'complaints', Badge: CasesToSettle },
      account,
    ],
  },
};
