import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Doctors: { query?: string; askWhen?: boolean } | undefined;
    Doctor: { doctorId: string; askWhen?: boolean };
    Consultation: { consultationId: string };
    DoctorConsultation: { consultationId: string };
    DoctorPrescription: { prescriptionId: string };
    Agenda: undefined;
    Verify: { code: string } | { orderId: string };
  }
}

export const consultationsScreens = {} satisfies ScreenTable;
