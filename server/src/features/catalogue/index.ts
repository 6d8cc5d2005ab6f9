import type { Feature } from '../../platform/feature';
import { searchMedicines } from './search';

export const catalogue: Feature = { endpoints: [searchMedicines] };
