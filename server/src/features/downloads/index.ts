import type { Feature } from '../../platform/feature';
import { download } from './download';

export const downloads: Feature = { endpoints: [download] };
