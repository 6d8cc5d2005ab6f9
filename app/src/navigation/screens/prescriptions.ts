import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Capture: { recordItemId: string } | { doctorPrescriptionId: string } | undefined;
    Quotes: { requestId: string };
    QuoteInbox: undefined;
    QuoteEditor: { requestId: string };
    PhotoViewer: { fileRefs: string[] };
  }
}

export const prescriptionsScreens = {
  PhotoViewer: {
    for: ['patient', 'pharmacy'],
    load: () => require('../../screens/shared/photos/PhotoViewerScreen').PhotoViewerScreen,
  },
} satisfies ScreenTable;
