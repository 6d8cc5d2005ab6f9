import { FAMILIES, type Family } from '@furasira/contract/rules/medicines';
import { fold } from '@furasira/contract/rules/text';

const CATEGORIES: readonly (readonly [Family, RegExp])[] = [
  ['supplies', /dispositif|materiel|consommable/],
  ['malaria', /palud/],
  ['infections', /infect|parasit|antibio|antifong|antivir/],
  ['pain', /antalg|analg|inflamm|rhumato|douleur|fievre/],
  ['digestion', /gastro|digest/],
  ['breathing', /pneumo|\borl\b|toux|rhume|respir/],
  ['allergy', /allerg|histamin/],
  ['diabetes', /diabet|endocrin/],
  ['vitamins', /vitamin|hemato|nutrition/],
  ['skin', /dermato|peau/],
  ['eyes', /ophtalm|yeux/],
  ['heart', /cardio|tension/],
  ['women', /gyneco|contracep/],
  ['nerves', /neuro|psych/],
];

// Official lists file these under infections, where nobody in Mali would look for them.
const ANTIMALARIAL = /artem|artes|arteether|quinine|amodiaquine|sulfadoxine|proguanil/;

/** The family for a file's own category, such as "Médicaments > Cardiologie-angéiologie". */
export function familyOf(category: string, substance: string): Family {
  const text = fold(category);
  if (ANTIMALARIAL.test(fold(substance))) return 'malaria';
  return (
    FAMILIES.find((family) => family === text) ??
    CATEGORIES.find(([, words]) => words.test(text))?.[0] ??
    'other'
  );
}
