import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { CONSULTATION_STATUSES } from '../rules/consultations';
import { LIMITS } from '../rules/limits';
import { SLOT_MODES, SPECIALTIES_BY_ROLE } from '../rules/slots';
import { byId, day, id, instant, pageOf, pageQuery } from '../schemas';
import { prescribedLine } from './catalogue';
import { practitioner } from './slots';

const PARTIES = ['patient', 'doctor'] as const;

const optionalText = z.string().trim().max(LIMITS.textLength).default('');
const patient = z.object({ name: z.string(), age: z.number() });
const prescriptionStatus = z.enum(['valid', 'used', 'revoked']);

const doctor = practitioner.extend({
  /** The modes in which a slot is free. */
  modes: z.array(z.enum(SLOT_MODES)),
  nextSlotAt: instant.nullable(),
});
export type Doctor = Received<typeof doctor>;

const consultation = z.object({
  id,
  status: z.enum(CONSULTATION_STATUSES),
  statusAt: instant,
  cancellation: z.enum(['by_patient', 'by_doctor', 'missed']).nullable(),
  mode: z.enum(SLOT_MODES),
  startsAt: instant,
  reason: z.string(),
  callId: id,
  doctor: practitioner,
  patient,
  /** The latest one issued. */
  prescription: z.object({ id, status: prescriptionStatus }).nullable(),
});
export type Consultation = Received<typeof consultation>;

const prescriptionContent = z.object({
  status: prescriptionStatus,
  statusAt: instant,
  issuedAt: instant,
  doctorName: z.string(),
  patient,
  lines: z.array(prescribedLine),
  advice: z.string(),
});
export type PrescriptionContent = Received<typeof prescriptionContent>;

const doctorPrescription = prescriptionContent.extend({
  id,
  profileId: id,
  verifyCode: z.string(),
  replacementId: id.nullable(),
});
export type DoctorPrescription = Received<typeof doctorPrescription>;

/** `status` is what the scan found: only the scan that uses a prescription up sees `valid`. */
const verification = prescriptionContent.extend({ usedHere: z.boolean(), orderId: id.nullable() });
export type Verification = Received<typeof verification>;

export const consultationsRoutes = {
  /** `byName` says that `q` named this doctor, rather than a specialty. */
  'GET /doctors': {
    access: ['patient'],
    query: pageQuery.extend({
      q: z.string().max(LIMITS.nameLength).default(''),
      specialty: z.enum(SPECIALTIES_BY_ROLE.doctor).optional(),
    }),
    response: pageOf(doctor.extend({ byName: z.boolean() })),
  },
  'GET /doctors/:id': { access: ['patient'], params: byId, response: doctor },

  'POST /consultations': {
    access: ['patient'],
    body: z.object({ slotId: id, profileId: id, reason: optionalText }),
    response: consultation,
  },
  'GET /consultations': { access: ['patient'], query: pageQuery, response: pageOf(consultation) },
  /** Today's also holds whoever is still waiting, or being seen, from another day. */
  'GET /agenda': { access: ['doctor'], query: pageQuery.extend({ day }), response: pageOf(consultation) },
  /** The days that have a consultation, from a week ago on. */
  'GET /agenda/days': { access: ['doctor'], response: z.object({ days: z.array(day) }) },
  'GET /consultations/:id': { access: PARTIES, params: byId, response: consultation },
  'POST /consultations/:id/cancel': { access: PARTIES, params: byId, response: consultation },
  'POST /consultations/:id/wait': { access: ['patient'], params: byId, response: consultation },
  'POST /consultations/:id/start': { access: ['doctor'], params: byId, response: consultation },
  'POST /consultations/:id/finish': { access: ['doctor'], params: byId, response: consultation },

  'POST /consultations/:id/prescription': {
    access: ['doctor'],
    params: byId,
    body: z.object({ lines: z.array(prescribedLine).min(1).max(LIMITS.lines), advice: optionalText }),
    response: doctorPrescription,
  },
  'GET /doctor-prescriptions/:id': { access: PARTIES, params: byId, response: doctorPrescription },
  'POST /doctor-prescriptions/:id/revoke': { access: ['doctor'], params: byId, response: doctorPrescription },
  'POST /doctor-prescriptions/verify': {
    access: ['pharmacy'],
    body: z.union([z.object({ code: z.string().max(LIMITS.textLength) }), z.object({ orderId: id })]),
    response: verification,
  },
} as const satisfies RouteTable;

export const consultationsErrors = {
  too_many_consultations: 409,
  consultation_too_early: 409,
  consultation_not_held: 409,
  prescription_already_issued: 409,
  prescription_used: 409,
  prescription_revoked: 409,
  prescription_code_unknown: 404,
} as const satisfies ErrorTable;
