import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal';

export interface Identifier {
  kind: 'phone' | 'email';
  value: string;
}

/** The international form of a number as people type it. Without a country code it is Malian. */
export function parsePhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed.replace(/[\s\p{Cf}()]/gu, ''), {
    defaultCountry: 'ML',
    extract: false,
  });
  return phone?.isPossible() ? phone.number : undefined;
}

export function requirePhone(typed: string): string {
  const phone = parsePhone(typed);
  if (!phone) throw new Refusal('phone_invalid');
  return phone;
}

export function parseIdentifier(typed: string): Identifier {
  const kind = typed.includes('@') ? 'email' : 'phone';
  const value =
    kind === 'phone' ? parsePhone(typed) : z.email().safeParse(typed.replace(/\s/g, '').toLowerCase()).data;
  if (!value) throw new Refusal('identifier_invalid');
  return { kind, value };
}
