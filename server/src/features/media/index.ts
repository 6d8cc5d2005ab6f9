import type { Feature } from '../../platform/feature';
import { upload } from './upload';

export const media: Feature = { endpoints: [upload] };
