import type { Role } from '@furasira/contract/rules/accounts';
import type { PaidTier } from '@furasira/contract/rules/tiers';

export interface DemoPerson {
  phone: string;
  name: string;
  role: Role;
  birthDate?: string;
  tier?: PaidTier;
  pharmacyId?: string;
}

export const KARITES_PHARMACY_ID = '00000000-0000-4000-8000-000000000001';
export const BALANZAN_PHARMACY_ID = '00000000-0000-4000-8000-000000000002';

/** One invented person for each role and tier. */
export const logins = {
  free: { phone: '+22370000001', name: 'Awa Traoré', role: 'patient', birthDate: '1969-06-12' },
  freemium: {
    phone: '+22370000002',
    name: 'Fanta Coulibaly',
    role: 'patient',
    birthDate: '1991-03-08',
    tier: 'freemium',
  },
  premium: {
    phone: '+22370000003',
    name: 'Oumar Keïta',
    role: 'patient',
    birthDate: '1984-11-23',
    tier: 'premium',
  },
  vip: {
    phone: '+22370000004',
    name: 'Mariam Diallo',
    role: 'patient',
    birthDate: '1978-09-02',
    tier: 'vip',
  },
  minor: { phone: '+22370000005', name: 'Sékou Coulibaly', role: 'patient', birthDate: '2014-05-17' },
  pharmacy: {
    phone: '+22370000011',
    name: 'Aminata Sidibé',
    role: 'pharmacy',
    pharmacyId: KARITES_PHARMACY_ID,
  },
  secondPharmacy: {
    phone: '+22370000012',
    name: 'Boubacar Maïga',
    role: 'pharmacy',
    pharmacyId: BALANZAN_PHARMACY_ID,
  },
  courier: { phone: '+22370000021', name: 'Moussa Diarra', role: 'courier' },
  doctor: { phone: '+22370000031', name: 'Kadiatou Sangaré', role: 'doctor' },
  provider: { phone: '+22370000041', name: 'Assitan Dembélé', role: 'provider' },
  reviewer: { phone: '+22370000051', name: 'Ibrahim Touré', role: 'reviewer' },
  support: { phone: '+22370000061', name: 'Rokia Konaté', role: 'support' },
} as const satisfies Record<string, DemoPerson>;

export type LoginName = keyof typeof logins;
