import { directionOf, findBlobs } from './blobs';
import { boxAround, grow, type Box } from './box';
import { liesOnPaper } from './lighting';
import type { Models } from './models';
import type { Picture } from './picture';

const LEAST_CHANCE = 0.25;
/** The detector marks only the core of a word, which grows back by this times its area over its perimeter. */
const UNCLIP_RATIO = 1.6;

/** Where the detector sees writing. */
export async function findBoxes(models: Models, view: Picture): Promise<Box[]> {
  const { values } = await models.detector(view);
  return findBlobs(view.width, values.length, (at) => (values[at] ?? 0) >= LEAST_CHANCE)
    .map((blob) => grow(boxAround(blob, directionOf(blob)), 0.5))
    .map((core) => grow(core, (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height))))
    .filter((box) => liesOnPaper(view, box));
}
