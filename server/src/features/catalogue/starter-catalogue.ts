import { readFile } from 'node:fs/promises';
import { FAMILIES, FORMS } from '@furasira/contract/rules/medicines';
import Papa from 'papaparse';
import { z } from 'zod';
import type { Db } from '../../platform/database/connect';
import { serverPath } from '../../platform/paths';
import type { MedicineRow } from './describe-product';
import { importMedicines, lockCatalogue } from './import-medicines';

const starterLine = z.object({
  substance: z.string(),
  names: z.string(),
  strength: z.string(),
  form: z.enum(FORMS),
  pack: z.string(),
  family: z.enum(FAMILIES),
  sale: z.enum(['rx', 'free']),
});

export async function readStarterRows(): Promise<MedicineRow[]> {
  const text = await readFile(serverPath('data', 'medicines.csv'), 'utf8');
  const { data } = Papa.parse(text, { header: true, delimiter: ';', comments: '#', skipEmptyLines: true });
  return z
    .array(starterLine)
    .parse(data)
    .flatMap(({ names, sale, ...product }) =>
      names.split('|').map((name) => ({
        ...product,
        name: name === '*' ? product.substance : name,
        prescriptionOnly: sale === 'rx',
      })),
    );
}

async function isEmpty(db: Db): Promise<boolean> {
  return !(await db.selectFrom('medicines').select('id').limit(1).executeTakeFirst());
}

/** Fills an empty catalogue, once, however many processes start together. */
export async function loadStarterCatalogue(database: Db): Promise<void> {
  if (!(await isEmpty(database))) return;
  await database.transaction().execute(async (db) => {
    await lockCatalogue(db);
    if (await isEmpty(db)) await importMedicines({ db }, await readStarterRows());
  });
}
