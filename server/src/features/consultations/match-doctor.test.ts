import { expect, test } from 'vitest';
import { matchDoctors } from './match-doctor';

const DOCTORS = [
  { name: 'Kadiatou Sangaré', specialty: 'general' },
  { name: 'Djénéba Cissé', specialty: 'paediatrics' },
  { name: 'Sékou Coulibaly', specialty: 'cardiology' },
  { name: 'Marie-Claire N’Diaye', specialty: 'ophthalmology' },
] as const;

const found = (query: string) => matchDoctors([...DOCTORS], query).map(({ name, byName }) => [name, byName]);

test.each([
  ['sangare', 'Kadiatou Sangaré'],
  ['  Dr. SANGARÉ kadi ', 'Kadiatou Sangaré'],
  ['le docteur Cisse', 'Djénéba Cissé'],
  ['dɔgɔtɔrɔ Jɛnɛba', 'Djénéba Cissé'],
  ['Seku Kulibali', 'Sékou Coulibaly'],
  ['coulibaly cardiologue', 'Sékou Coulibaly'],
  ['ndiaye', 'Marie-Claire N’Diaye'],
  ["marie claire n'diaye", 'Marie-Claire N’Diaye'],
])('"%s" names %s', (query, name) => expect(found(query)).toEqual([[name, true]]));

test.each([
  ['médecin généraliste', 'Kadiatou Sangaré'],
  ['PEDIATRE', 'Djénéba Cissé'],
  ['denmisɛnw dɔgɔtɔrɔ', 'Djénéba Cissé'],
  ['docteur du coeur', 'Sékou Coulibaly'],
  ['l’ophtalmo', 'Marie-Claire N’Diaye'],
  ['eye doctor', 'Marie-Claire N’Diaye'],
])('"%s" is the specialty of %s', (query, name) => expect(found(query)).toEqual([[name, false]]));

test.each(['paracétamol', 'sangaré pédiatre', '%', '500'])('"%s" finds nobody', (query) =>
  expect(found(query)).toEqual([]),
);

test.each(['', 'Dr', 'un médecin'])('"%s" lists every doctor', (query) =>
  expect(found(query)).toHaveLength(4),
);
