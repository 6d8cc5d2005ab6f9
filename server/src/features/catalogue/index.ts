import type { Feature } from '../../platform/feature';
import { getMedicine } from './get-medicine';
import { getSheet, listSheets } from './public-sheets';
import { getForReview, listQueue } from './review-queue';
import { approveSheet, withdrawSheet, writeSheet } from './review-sheet';
import { searchMedicines } from './search';
import { setPrescriptionOnly } from './set-prescription-only';

export const catalogue: Feature = {
  endpoints: [
    searchMedicines,
    getMedicine,
    listSheets,
    getSheet,
    listQueue,
    getForReview,
    writeSheet,
    approveSheet,
    withdrawSheet,
    setPrescriptionOnly,
  ],
};
