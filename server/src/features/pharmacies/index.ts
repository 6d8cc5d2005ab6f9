import type { Feature } from '../../platform/feature';
import { addToStock, changeStock, removeFromStock } from './edit-stock';
import { getDuty } from './get-duty';
import { getPharmacy } from './get-pharmacy';
import { listOffers } from './list-offers';
import { listOnDuty } from './list-on-duty';
import { listStock } from './list-stock';
import { setDuty } from './set-duty';
import { setHours } from './set-hours';
import { applyImport } from './stock-import/apply-import';
import { listImportLines } from './stock-import/list-lines';
import { forgetOldPreviews, previewImport } from './stock-import/preview-import';
import { updatePharmacy } from './update-pharmacy';

export const pharmacies: Feature = {
  endpoints: [
    listOffers,
    listOnDuty,
    getPharmacy,
    updatePharmacy,
    setHours,
    getDuty,
    setDuty,
    listStock,
    addToStock,
    changeStock,
    removeFromStock,
    previewImport,
    listImportLines,
    applyImport,
  ],
  sweeps: [forgetOldPreviews],
};
