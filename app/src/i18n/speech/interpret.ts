import { fold } from '@furasira/contract/rules/text';

// A French recogniser writes "tuma jumɛn" as it hears it, such as "touma djoumène".
const WHEN = /\b(quand|when|quelle heure|what time|(to?uma|waa?ti|ouati) d?jo?um(en?e?|ain))\b/g;

const DOCTOR_WORDS = new Set(
  'dr docteur docteure doctor medecin dogotoro rendez rdv appointment consultation consulter'.split(' '),
);

const FILLER_WORDS = new Set(
  `je j il elle on me m moi mon ma mes vous le la les l un une du de des d au aux avec pour chez est ce que qu et ou en
  ai a avez y faut veux voudrais peux puis peut cherche chercher acheter trouver voir prendre parler besoin libre disponible
  s plait svp bonjour bonsoir merci medicament medicaments prix combien coute
  i my you the an some any of to for with is do can could need want would like looking find search buy get see book have
  free available please hello medicine price how much
  n ne be b fe ka ye san nyini soro se fura songo joli don`.split(/\s+/),
);

export interface Meaning {
  asksWhen: boolean;
  aboutDoctors: boolean;
  /** What may name a medicine, a doctor or a specialty. */
  words: string[];
}

/** One reading for typed and spoken sentences, in any of the three languages. */
export function interpret(sentence: string): Meaning {
  const plain = fold(sentence).replace(/ɛ/g, 'e').replace(/ɔ/g, 'o').replace(/ɲ/g, 'ny');
  const withoutWhen = plain.replace(WHEN, ' ');
  const words = withoutWhen.match(/[a-z]+\d*|\d+(?:[.,/]\d+)*/g) ?? [];
  const asksWhen = withoutWhen !== plain;
  return {
    asksWhen,
    aboutDoctors: asksWhen || words.some((word) => DOCTOR_WORDS.has(word)),
    // The letter after "vitamine" is part of its name.
    words: words.filter(
      (word, index) =>
        words[index - 1]?.startsWith('vitamin') || !(FILLER_WORDS.has(word) || DOCTOR_WORDS.has(word)),
    ),
  };
}
