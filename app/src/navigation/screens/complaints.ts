import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Complaints: undefined;
    NewComplaint: { orderId?: string } | undefined;
    Complaint: { complaintId: string };
    ComplaintDesk: undefined;
    DeskComplaint: { complaintId: string };
    DeskOrder: { orderId: string };
  }
}

export const complaintsScreens = {
  Complaints: {
    for: ['patient'],
    load: () => require('../../screens/patient/complaints/ComplaintsScreen').ComplaintsScreen,
  },
  NewComplaint: {
    for: ['patient'],
    load: () => require('../../screens/patient/complaints/NewComplaintScreen').NewComplaintScreen,
  },
  Complaint: {
    for: ['patient'],
    load: () => require('../../screens/patient/complaints/ComplaintScreen').ComplaintScreen,
  },
  ComplaintDesk: {
    for: ['support'],
    load: () => require('../../screens/support/ComplaintDeskScreen').ComplaintDeskScreen,
  },
  DeskComplaint: {
    for: ['support'],
    load: () => require('../../screens/support/DeskComplaintScreen').DeskComplaintScreen,
  },
  DeskOrder: {
    for: ['support'],
    load: () => require('../../screens/support/DeskOrderScreen').DeskOrderScreen,
  },
} satisfies ScreenTable;
