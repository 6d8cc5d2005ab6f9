import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Capture: { recordItemId: string } | undefined;
    CheckLines: undefined;
    Quotes: { requestId: string };
    QuoteInbox: undefined;
    QuoteEditor: { requestId: string };
    PhotoViewer: { fileRefs: string[] };
  }
}

export const prescriptionsScreens = {
  Capture: {
    for: ['patient'],
    load: () => require('../../screens/patient/prescriptions/CaptureScreen').CaptureScreen,
  },
  CheckLines: {
    for: ['patient'],
    load: () => require('../../screens/patient/prescriptions/CheckLinesScreen').CheckLinesScreen,
  },
  Quotes: { for: ['patient'], load: () => require('../../screens/patient/quotes/QuotesScreen').QuotesScreen },
  QuoteInbox: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/quotes/QuoteInboxScreen').QuoteInboxScreen,
  },
  QuoteEditor: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/quotes/QuoteEditorScreen').QuoteEditorScreen,
  },
  PhotoViewer: {
    for: ['patient', 'pharmacy'],
    load: () => require('../../screens/shared/photos/PhotoViewerScreen').PhotoViewerScreen,
  },
} satisfies ScreenTable;
