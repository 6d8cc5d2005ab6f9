// Runs in a process of its own (see workbook.ts): an xlsx file comes in, and each sheet's rows go out as text.
import { stdin, stdout } from 'node:process';
import { arrayBuffer } from 'node:stream/consumers';
// This entry never inflates a part beyond its declared size, which the caller has checked.
import readWorkbook from 'read-excel-file/universal';

const textOf = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

// A formula leaves 1650.0000000000002 where Excel shows 1650. Three decimals get a fourth, lest they read as thousands.
const parseNumber = (digits) => String(Number(Number(digits).toPrecision(15))).replace(/\.\d{3}$/, '$&0');

const sheets = await readWorkbook(await arrayBuffer(stdin), { parseNumber });
stdout.write(JSON.stringify(sheets.map(({ data }) => data.map((row) => row.map(textOf)))));
