import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LANGUAGES } from '../rules/accounts';
import { LIMITS } from '../rules/limits';
import { DOSE_LENGTH, FAMILIES, FORMS, MOST_PRESCRIBED } from '../rules/medicines';
import { byId, empty, id, instant, longText, pageOf, pageQuery, shortText } from '../schemas';

/** `name` is as prescribed, and `dose` is the strength. */
export const prescribedLine = z.object({
  name: shortText,
  dose: z.string().trim().max(DOSE_LENGTH),
  qty: z.int().min(1).max(MOST_PRESCRIBED),
});
export type PrescribedLine = z.output<typeof prescribedLine>;

const family = z.enum(FAMILIES);
const language = z.enum(LANGUAGES);
const inLanguage = z.object({ language: language.default('fr') });
const typed = z.string().max(LIMITS.nameLength).default('');

export const medicine = z.object({
  id,
  name: z.string(),
  substance: z.string(),
  strength: z.string(),
  form: z.enum(FORMS),
  pack: z.string(),
  family,
  prescriptionOnly: z.boolean(),
});
export type Medicine = z.output<typeof medicine>;

/** A sheet describes a substance, and so every product made of it. */
const substance = z.object({ id, name: z.string(), family });
export type Substance = z.output<typeof substance>;

const sheetText = z.object({ language, uses: z.string(), warnings: z.string() });
const reviewedSheet = sheetText.extend({ reviewedAt: instant });
export type ReviewedSheet = Received<typeof reviewedSheet>;

const sheetInReview = sheetText.extend({ revision: z.number(), reviewedAt: instant.nullable() });
export type SheetInReview = Received<typeof sheetInReview>;

const sheetStatus = z.enum(['draft', 'missing', 'approved']);
export type SheetStatus = z.output<typeof sheetStatus>;

/** The products of one substance, strength and form. `id` is that of any of them. */
const productGroup = medicine
  .pick({ id: true, strength: true, form: true, prescriptionOnly: true })
  .extend({ names: z.array(z.string()) });
export type ProductGroup = z.output<typeof productGroup>;

const sheetParams = z.object({ id, language });
/** The revision that the reviewer has before them; 0 when there is no sheet yet. */
const seen = z.object({ revision: z.int().min(0).max(1_000_000) });

export const catalogueRoutes = {
  'GET /medicines': {
    access: 'public',
    query: pageQuery.extend({ q: typed, family: family.optional() }),
    response: pageOf(medicine.extend({ approximate: z.literal(true).optional() })),
  },
  'GET /medicines/:id': {
    access: 'public',
    params: byId,
    query: inLanguage,
    response: medicine.extend({ sheet: reviewedSheet.nullable(), equivalents: z.array(medicine) }),
  },
  'GET /sheets': {
    access: 'public',
    query: pageQuery.extend({ q: typed, ...inLanguage.shape }),
    response: pageOf(substance.extend({ brands: z.array(z.string()) })),
  },
  'GET /sheets/:id': {
    access: 'public',
    params: byId,
    query: inLanguage,
    response: substance.extend({ brands: z.array(z.string()), sheet: reviewedSheet }),
  },
  'GET /review/sheets': {
    access: ['reviewer'],
    query: pageQuery.extend({ q: typed, status: sheetStatus.optional() }),
    response: pageOf(
      substance.extend({
        products: z.number(),
        sheets: z.array(z.object({ language, approved: z.boolean() })),
      }),
    ),
  },
  'GET /review/sheets/:id': {
    access: ['reviewer'],
    params: byId,
    response: substance.extend({ sheets: z.array(sheetInReview), groups: z.array(productGroup) }),
  },
  'PUT /review/sheets/:id/:language': {
    access: ['reviewer'],
    params: sheetParams,
    body: seen.extend({ uses: longText, warnings: longText }),
    response: sheetInReview,
  },
  'POST /review/sheets/:id/:language/approve': {
    access: ['reviewer'],
    params: sheetParams,
    body: seen,
    response: sheetInReview,
  },
  'POST /review/sheets/:id/:language/withdraw': {
    access: ['reviewer'],
    params: sheetParams,
    response: sheetInReview,
  },
  'PUT /review/medicines/:id/prescription-only': {
    access: ['reviewer'],
    params: byId,
    body: z.object({ prescriptionOnly: z.boolean() }),
    response: empty,
  },
} as const satisfies RouteTable;

export const catalogueErrors = { sheet_changed: 409 } as const satisfies ErrorTable;
