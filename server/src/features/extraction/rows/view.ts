import { pointIn, type Box } from './box';
import { cut, type Picture } from './picture';

/** A part of the photo, level and at a size that the detector takes. */
export interface View extends Picture {
  toPhoto: (box: Box) => Box;
}

const SIZE_STEP = 32;
const MOST_ENLARGED = 1.4;

export function viewOf(picture: Picture, part: Box, pixelCount: number): View {
  const scale = Math.max(1 / MOST_ENLARGED, Math.sqrt((part.width * part.height) / pixelCount));
  const fitted = (length: number): number => Math.ceil(length / scale / SIZE_STEP) * SIZE_STEP;
  const [width, height] = [fitted(part.width), fitted(part.height)];
  return {
    ...cut(picture, { ...part, width: width * scale, height: height * scale }, width, height),
    toPhoto(box) {
      const [x, y] = pointIn(part, [(box.x - width / 2) * scale, (box.y - height / 2) * scale]);
      return { x, y, width: box.width * scale, height: box.height * scale, angle: part.angle + box.angle };
    },
  };
}
