import type { Feature } from '../../platform/feature';
import { chooseQuote } from './choose-quote';
import { cancelRequest, expireRequests } from './close-request';
import { getReach } from './dispatch';
import { createDraft, forgetOldDrafts, getPhotoQuality } from './drafts';
import { extractLines, retryOverdueExtractions } from './extract-lines';
import { getReceived, listReceived } from './inbox';
import { listQuotes } from './list-quotes';
import { lookUpLine } from './prefill';
import { getRequest } from './read-request';
import { saveQuote } from './save-quote';
import { sendAgain } from './send-again';
import { sendDraft } from './send-draft';
import { getHeld, sendHeld } from './send-held';
import { declineRequest, withdrawQuote } from './withdraw-quote';

const forPatients = [
  getPhotoQuality,
  getReach,
  createDraft,
  getRequest,
  sendDraft,
  getHeld,
  sendHeld,
  sendAgain,
  cancelRequest,
  listQuotes,
  chooseQuote,
];
const forPharmacies = [listReceived, getReceived, lookUpLine, saveQuote, withdrawQuote, declineRequest];

export const prescriptions: Feature = {
  endpoints: [...forPatients, ...forPharmacies],
  jobs: [extractLines],
  sweeps: [expireRequests, retryOverdueExtractions, forgetOldDrafts],
};
