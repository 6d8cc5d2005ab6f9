import type { Feature } from '../../platform/feature';
import { revokePrescription } from './revoke';
import { verifyPrescription } from './verify';

export const dispensing: Feature = { endpoints: [verifyPrescription, revokePrescription] };
