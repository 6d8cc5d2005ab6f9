import type { Feature } from '../../platform/feature';
import { listTracking } from './list-tracking';

export const tracking: Feature = { endpoints: [listTracking] };
