/** The grey level that this share of the pixels does not exceed. */
export function percentile(pixels: Uint8Array | Uint8ClampedArray, share: number): number {
  const counts = new Uint32Array(256);
  pixels.forEach((grey) => (counts[grey] = (counts[grey] ?? 0) + 1));
  let seen = 0;
  return counts.findIndex((count) => (seen += count) >= share * pixels.length);
}
