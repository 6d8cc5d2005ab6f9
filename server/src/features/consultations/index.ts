import type { Feature } from '../../platform/feature';
import { bookConsultation } from './book';
import { closeOverdueConsultations } from './close-overdue';
import { getDoctor, searchDoctors } from './doctors';
import { issuePrescription } from './issue-prescription';
import { getAgenda, getConsultation, listAgendaDays, listConsultations } from './read-consultation';
import { getPrescription } from './read-prescription';
import { relayCalls } from './signalling';
import { cancelConsultation, enterWaitingRoom, finishConsultation, startConsultation } from './steps';

export const consultations: Feature = {
  endpoints: [
    searchDoctors,
    getDoctor,
    bookConsultation,
    listConsultations,
    getConsultation,
    getAgenda,
    listAgendaDays,
    enterWaitingRoom,
    startConsultation,
    finishConsultation,
    cancelConsultation,
    issuePrescription,
    getPrescription,
  ],
  sweeps: [closeOverdueConsultations],
  onSocket: relayCalls,
};
