import writeWorkbook, { type SheetData } from 'write-excel-file/node';

/** An xlsx file with these sheets. */
export function workbookOf(...sheets: SheetData[]) {
  return writeWorkbook(sheets.map((data) => ({ data, dateFormat: 'dd/mm/yyyy' }))).toBuffer();
}
