import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    OnDuty: undefined;
    MyPharmacy: undefined;
    Stock: undefined;
    StockImport: undefined;
    OpeningHours: undefined;
    DutyCalendar: undefined;
    PharmacyPin: undefined;
  }
}

export const pharmaciesScreens = {
  OnDuty: {
    for: ['patient'],
    load: () => require('../../screens/patient/on-duty/OnDutyScreen').OnDutyScreen,
  },
  MyPharmacy: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/shop/MyPharmacyScreen').MyPharmacyScreen,
  },
  PharmacyPin: { for: ['pharmacy'], load: () => require('../../screens/pharmacy/shop/PinScreen').PinScreen },
  OpeningHours: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/shop/HoursScreen').HoursScreen,
  },
  DutyCalendar: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/duty/DutyCalendarScreen').DutyCalendarScreen,
  },
  Stock: { for: ['pharmacy'], load: () => require('../../screens/pharmacy/stock/StockScreen').StockScreen },
  StockImport: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/stock/StockImportScreen').StockImportScreen,
  },
} satisfies ScreenTable;
