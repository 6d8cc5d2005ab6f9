import { TILED_AREA } from '@furasira/contract/rules/tiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameAround, isInFrame } from './map-frame';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('any places in the city are framed clear of what covers the map, at a zoom that has tiles', () => {
  const places = fc.array(fc.record({ lat: between(12.56, 12.7), lng: between(-8.08, -7.91) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(places, between(320, 430), between(420, 800), (points, width, height) => {
      const frame = frameAround(points, { width, height, covered: { top: 90, bottom: 32 } });
      expect(points.filter((point) => !isInFrame(point, frame))).toEqual([]);
      expect(frame.zoom).toBeGreaterThanOrEqual(TILED_AREA.minZoom);
      expect(frame.zoom).toBeLessThanOrEqual(TILED_AREA.maxZoom);
    }),
  );
});
