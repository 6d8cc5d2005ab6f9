import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Complaints: undefined;
    NewComplaint: { orderId?: string } | undefined;
    Complaint: { complaintId: string };
    ComplaintDesk: undefined;
  }
}

export const complaintsScreens = {} satisfies ScreenTable;
