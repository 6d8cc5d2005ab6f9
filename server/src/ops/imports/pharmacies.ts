import { openRegister } from '../../features/pharmacies/register';
import type { Columns } from '../../platform/tables/header';
import { describePharmacy, readListing } from '../pharmacies';
import { badLine, importFile, readRow, type ImportOptions } from './import-file';

const COLUMNS = {
  name: {
    required: true,
    titles: ['Nom', 'Nom de la pharmacie', 'Pharmacie', 'Officine', 'Name', 'Pharmacy'],
  },
  lat: { required: true, titles: ['Latitude', 'Lat'] },
  lng: { required: true, titles: ['Longitude', 'Lng', 'Lon', 'Long'] },
  id: { titles: ['Id', 'Identifiant', 'Code', 'Référence'] },
  phone: { titles: ['Téléphone', 'Tél', 'Phone'] },
  district: { titles: ['Quartier', 'District'] },
  town: { titles: ['Ville', 'Localité', 'Commune', 'Town'] },
} as const satisfies Columns;

export function importPharmaciesFile(path: string, options: ImportOptions): Promise<void> {
  return importFile(path, COLUMNS, options, async (tx, rows, onProgress) => {
    const register = await openRegister(tx);
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const lines = new Map<string, number>();

    for (const [done, row] of rows.entries()) {
      const { pharmacy, effect } = await register(
        readRow({ ...row, district: row.district || row.town }, readListing),
      );
      const earlier = lines.get(pharmacy.id);
      if (effect === 'clash')
        throw badLine(row.line, `the id "${row.id}" belongs to ${describePharmacy(pharmacy)}`);
      if (earlier && effect === 'changed')
        throw badLine(row.line, `it repeats line ${earlier} with other details`);
      lines.set(pharmacy.id, row.line);
      counts[effect] += 1;
      onProgress(done);
    }
    return counts;
  });
}
