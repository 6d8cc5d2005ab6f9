import { fold } from '@furasira/contract/rules/text';
import type { Frame, Row } from '@furasira/server/features/extraction/frames';
import { findLines } from '@furasira/server/features/extraction/lines/find-lines';
import { buildLexicon } from '@furasira/server/features/extraction/lines/lexicon';

export const PRODUCTS = [
  ['Paracétamol', 'Paracétamol', '500 mg'],
  ['Doliprane', 'Paracétamol', '1 g'],
  ['Amoxicilline', 'Amoxicilline', '500 mg'],
  ['Amoxicilline', 'Amoxicilline', '250 mg/5 ml'],
  ['Augmentin', 'Amoxicilline + acide clavulanique', '1 g/125 mg'],
  ['Coartem', 'Artéméther + luméfantrine', '80 mg/480 mg'],
  ['Oméprazole', 'Oméprazole', '20 mg'],
  ['Ésoméprazole', 'Ésoméprazole', '20 mg'],
  ['Dexaméthasone', 'Dexaméthasone', '4 mg'],
  ['Bétaméthasone', 'Bétaméthasone', '4 mg'],
  ['Métronidazole', 'Métronidazole', '250 mg'],
  ['Kétoconazole', 'Kétoconazole', '2 %'],
  ['Nystatine', 'Nystatine', '100 000 UI'],
  ['Norlevo', 'Lévonorgestrel', '1,5 mg'],
  ['Vitamine B12', 'Cyanocobalamine', '250 µg'],
  ['SRO', 'Sels de réhydratation', ''],
].map(([name = '', substance = '', strength = '']) => ({ name, substance, strength }));

const lexicon = buildLexicon([
  ...PRODUCTS,
  { name: 'KETODERM crème', substance: 'Kétoconazole', strength: '2' },
]);

function frameOf(...written: string[]): Frame {
  const options = written.map((one, rank): [string, number] => [
    one === ' ' ? one : fold(one.replace('µ', 'u')),
    rank,
  ]);
  return { seen: written[0] ?? '', options };
}

/** A row as a perfect recogniser would give it, but for `[a|b]`: it saw `a`, and nearly `b`. Either may be empty. */
function typedRow(text: string): Row {
  const frames = [...text.matchAll(/\[(.?)\|(.?)\]|./gu)].flatMap(([plain, seen, nearly = '']) => [
    seen === undefined ? frameOf(plain) : frameOf(seen, nearly),
    frameOf(''),
  ]);
  return (look) => Promise.resolve(look === 0 ? frames : []);
}

export const readTypedPaper = (...rows: string[]) => findLines(rows.map(typedRow), lexicon);
export const readTypedPrescription = (...rows: string[]) => readTypedPaper('ORDONNANCE', ...rows);
