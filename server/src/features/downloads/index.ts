import type { Feature } from '../../platform/feature';
import { download } from './download';
import { eraseUnusedFiles } from './erase-unused-files';

export const downloads: Feature = { endpoints: [download], sweeps: [eraseUnusedFiles] };
