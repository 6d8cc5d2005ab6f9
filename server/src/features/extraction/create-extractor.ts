import type { Extractor } from '../../platform/providers/extractor';

export function createExtractor(): Extractor {
  return { read: () => Promise.reject(new Error('No recogniser')), close: () => Promise.resolve() };
}
