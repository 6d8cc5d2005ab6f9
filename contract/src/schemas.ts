import { z } from 'zod';
import { LIMITS } from './rules/limits';

export const id = z.guid();
export const byId = z.object({ id });
export const empty = z.object({});

/** A moment in a response. Rows hold a Date, or text when PostgreSQL nested them as JSON. */
export const instant = z.union([z.date(), z.string()]);
export const day = z.iso.date();
export const francs = z.int().min(0).max(LIMITS.priceXof);

export const shortText = z.string().trim().min(1).max(LIMITS.nameLength);
export const longText = z.string().trim().min(1).max(LIMITS.textLength);

export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export const pointQuery = z.object({
  lat: z.coerce.number<number>().min(-90).max(90),
  lng: z.coerce.number<number>().min(-180).max(180),
});

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(20),
  offset: z.coerce.number<number>().int().min(0).default(0),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextOffset: z.ZodNullable<z.ZodNumber> }> {
  return z.object({ items: z.array(item), nextOffset: z.number().nullable() });
}

/** A pharmacy before it is paid: without a name it is "Pharmacy `number`". */
export const maskedPharmacy = z.object({
  id,
  number: z.number(),
  distanceKm: z.number(),
  name: z.string().optional(),
  position: point.optional(),
});
export type MaskedPharmacy = z.output<typeof maskedPharmacy>;
