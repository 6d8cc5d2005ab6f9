// Names and medicines keep their French spelling inside a Bambara sentence.
const FRENCH_SPELLING = /[àâçéèêëîïôùûqvx]|ph|ch|ou|ll|tt|ss/;

const SOUNDS: [RegExp, string][] = [
  [/([aeiouɛɔ])\1/g, '$1'],
  [/c/g, 'tch'],
  [/sh/g, 'ch'],
  [/j/g, 'dj'],
  [/([aeiouɛɔ])s(?=[aeiouɛɔ])/g, '$1ss'],
  [/uw$|u|w$/g, 'ou'],
  [/g(?=[eiɛ])/g, 'gu'],
  [/e/g, 'é'],
  [/ɛ/g, 'è'],
  [/ɔ/g, 'o'],
  [/w(?!ou)/g, 'ou'],
  [/([iéè])n$/, '$1ne'],
  [/in(?=[^aeiouéèn])/g, 'inn'],
  [/ɲ/g, 'gn'],
  [/ŋ/g, 'ng'],
];

function respellWord(word: string): string {
  return FRENCH_SPELLING.test(word)
    ? word
    : SOUNDS.reduce((text, [letters, sound]) => text.replace(letters, sound), word);
}

/** Bambara written so that a French voice comes close to its sounds. */
export function respellForFrenchVoice(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’']/g, '')
    .replace(/[a-zà-ÿɛɔɲŋ]+/g, respellWord);
}
