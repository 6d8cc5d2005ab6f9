import { fold } from '@furasira/contract/rules/text';

// Rows are matched folded and without spaces, which the recogniser often drops.
const TITLE = /^.{0,12}(ordonnance|prescription)/;
const OTHER_TITLE =
  /^(ticket|facture|recu(n|de|\d|$)|resultats?d|bulletind|biochimie$|hematologie$|antibiogramme)/;
const OTHER_SIGNS = [
  /total|apayer|montant/,
  /cfa|\d00f$/,
  /mercide|caiss/,
  /examen|resultat/,
  /valeur|norme/,
  /resistant|sensible/,
];
const MEASUREMENT = /\d(g|mg|ug|ui|mmol|umol)\/d?l|\/mm3/;

const FORM_LABEL =
  /^\W*(nom|prenom|patient|age|sexe|tel|date|adresse|rue|urgences?|allergies?|tdr|dr|cn[o0]m)(?![a-z])/;
const FORM_WORD = /ordonnance|signature|prescripteur|designation|^\D*posolog\D*$|poids ?:|\d\d\/[01]\d\/20/;

/** A receipt or a lab result can list medicines too, and may mention the prescription that it follows. */
export function paperKind(rowTexts: string[]): 'prescription' | 'other' | 'untitled' {
  const rows = rowTexts.map((text) => fold(text).replaceAll(' ', ''));
  const rowsWith = (sign: RegExp): number => rows.filter((row) => sign.test(row)).length;
  const signs = OTHER_SIGNS.filter(rowsWith).length + rowsWith(MEASUREMENT);
  const hasOtherTitle = rowsWith(OTHER_TITLE) > 0;
  if (rowsWith(TITLE) > 0) return hasOtherTitle && signs >= 2 ? 'other' : 'prescription';
  return hasOtherTitle || signs >= 2 ? 'other' : 'untitled';
}

export const isTitle = (rowText: string): boolean => /^ordonnance ?(medicale)?$/.test(fold(rowText));

/** A row of the printed form, about the patient or the prescriber. */
export function isFormField(rowText: string): boolean {
  return [FORM_LABEL, FORM_WORD].some((sign) => sign.test(fold(rowText)));
}
