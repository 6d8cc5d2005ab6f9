import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { TOP_ROWS, type Grid } from './header';

const SEPARATORS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 32_000;

/** What is not Unicode is Windows-1252: a short French list is too little to tell code pages apart. */
function encodingOf(bytes: Buffer): string {
  const detected = detect(bytes.subarray(0, SAMPLE_LENGTH)) ?? '';
  if (/^UTF-(16|32)/.test(detected)) return detected;
  return isUtf8(bytes) ? 'utf8' : 'windows-1252';
}

/** One reading for each separator. The header tells which is right, where a title above it would fool a guess. */
export function csvGrids(bytes: Buffer): Grid[] {
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('table_unreadable');

  return SEPARATORS.map((delimiter) => {
    const options = { delimiter, newline: '\n', fastMode: false } as const;
    return {
      top: Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { ...options, preview: TOP_ROWS }).data,
      eachRow(visit) {
        let line = 0;
        Papa.parse<string[]>(text, {
          ...options,
          step({ data, errors }) {
            line += 1;
            if (errors.length > 0) throw new Refusal('table_malformed', { line });
            visit(data, line);
          },
        });
      },
    };
  });
}
