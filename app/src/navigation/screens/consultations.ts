import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Doctors: { query?: string; askWhen?: boolean } | undefined;
    Doctor: { doctorId: string; askWhen?: boolean };
    Consultation: { consultationId: string };
    DoctorConsultation: { consultationId: string };
    DoctorPrescription: { prescriptionId: string };
    IssuePrescription: { consultationId: string };
    Consultations: undefined;
    Agenda: undefined;
    Verify: { code: string } | { orderId: string };
  }
}

export const consultationsScreens = {
  Doctors: {
    for: ['patient'],
    load: () => require('../../screens/patient/consultations/DoctorsScreen').DoctorsScreen,
  },
  Doctor: {
    for: ['patient'],
    load: () => require('../../screens/patient/consultations/DoctorScreen').DoctorScreen,
  },
  Consultations: {
    for: ['patient'],
    load: () => require('../../screens/patient/consultations/ConsultationsScreen').ConsultationsScreen,
  },
  Consultation: {
    for: ['patient'],
    load: () => require('../../screens/patient/consultations/ConsultationScreen').ConsultationScreen,
  },
  DoctorPrescription: {
    for: ['patient'],
    load: () =>
      require('../../screens/patient/consultations/DoctorPrescriptionScreen').DoctorPrescriptionScreen,
  },
  Agenda: { for: ['doctor'], load: () => require('../../screens/doctor/AgendaScreen').AgendaScreen },
  DoctorConsultation: {
    for: ['doctor'],
    load: () => require('../../screens/doctor/DoctorConsultationScreen').DoctorConsultationScreen,
  },
  IssuePrescription: {
    for: ['doctor'],
    load: () => require('../../screens/doctor/IssuePrescriptionScreen').IssuePrescriptionScreen,
  },
  Verify: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/verify/VerifyScreen').VerifyScreen,
  },
} satisfies ScreenTable;
