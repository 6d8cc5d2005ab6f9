import { openMedicine } from '../support/cart';
import { expect, test } from '../support/journey';

test('check 3: Freemium sees prices, and pharmacy names stay masked', async ({ openPhone }) => {
  const phone = await openPhone('freemium');
  await phone.touch('Médicaments');
  await phone.sees('Par famille');
  await phone.capture('patient-medicine-search-start');
  await phone.touch('Toux et rhume');
  await phone.sees('Balembo');
  await phone.capture('patient-medicine-search-family');
  await phone.touch('Retour');

  await phone.write('Nom du médicament', 'chaussure');
  await phone.sees('Aucun médicament trouvé');
  await phone.capture('patient-medicine-search-empty');
  await phone.write('Nom du médicament', 'DOLYPRANE');
  await phone.sees('Voici des noms proches');
  await phone.capture('patient-medicine-search');
  await phone.touch('Doliprane 500 mg, Comprimé · Boîte de 16');

  const offers = phone.getByRole('radio');
  await expect(offers.nth(4)).toBeVisible();
  const labels = await offers.evaluateAll((cards) => cards.map((card) => card.ariaLabel!));
  for (const label of labels) expect(label).toMatch(/^Pharmacie \d+, .*, [\d\s]+F$/);
  const prices = labels.map((label) => Number(label.split(', ').at(-1)!.replace(/\D/g, '')));
  expect(prices).toEqual(prices.toSorted((one, other) => one - other));
  await phone.capture('patient-medicine');

  await phone.touch('Paracétamol');
  await phone.sees('Paracétamol 500 mg');
  await phone.sees('Relu par un pharmacien');
  await phone.touch('Usages et précautions');
  await phone.sees('Il ne soigne pas le paludisme');
  await phone.capture('patient-medicine-sheet');
  await phone.touch('Fermer');

  await phone.touch('Retour');
  await openMedicine(phone, 'Coartem 80 mg/480 mg');
  await phone.sees('Le moins cher');
  await expect(phone.button(/panier/)).toBeHidden();
  await phone.capture('patient-medicine-prescription-only');
  await phone.touch('Envoyer mon ordonnance');
  await expect(phone.getByRole('heading', { name: 'Ordonnance', exact: true })).toBeVisible();
});

test('a sheet is seen signed out once a reviewer has approved it', async ({ openPhone }) => {
  const [reviewer, visitor] = await Promise.all([openPhone('reviewer'), openPhone()]);
  await reviewer.sees('Azithromycine');
  await reviewer.capture('reviewer-queue');
  await reviewer.write('Nom du médicament', 'chaussure');
  await reviewer.sees('Aucun médicament trouvé');
  await reviewer.capture('reviewer-queue-empty');
  await reviewer.write('Nom du médicament', 'smecta');
  await reviewer.touch('Diosmectite');
  await reviewer.write('À quoi il sert', 'Soulage une diarrhée passagère.');
  await reviewer.touch('Retour');
  await reviewer.touch('Diosmectite');
  await reviewer.touch('Enregistrer');
  await reviewer.sees('Écrivez cette partie');
  await reviewer.write('Précautions', 'Pas avant 2 ans.\nElle ne remplace pas la réhydratation.');
  await reviewer.touch('Enregistrer');
  await reviewer.sees('Les patients ne la voient pas');
  await reviewer.capture('reviewer-editor');

  async function lookItUp() {
    await visitor.touch('Consulter les fiches médicaments');
    await visitor.sees('Douleur et fièvre');
    await visitor.write('Nom du médicament', 'smecta');
  }
  await lookItUp();
  await visitor.sees('Aucune fiche ici');
  await visitor.capture('visitor-sheet-index-empty');
  await visitor.touch('Effacer');
  await visitor.sees('Paludisme');
  await visitor.capture('visitor-sheet-index');
  await visitor.touch('Retour');

  await reviewer.touch('Approuver');
  await reviewer.touch('Oui, publier');
  await reviewer.sees('Publiée.');
  await lookItUp();
  await visitor.touch('Diosmectite, Smecta');
  await visitor.sees('Soulage une diarrhée passagère.');
  await visitor.sees('Relu par un pharmacien');
  await visitor.capture('visitor-sheet');

  const restricted = reviewer.getByRole('switch', { name: 'Sachet · 3 g' });
  await restricted.click();
  await expect(restricted).toBeChecked();
  await reviewer.capture('reviewer-editor-approved');
  await reviewer.touch('Retirer la fiche');
  await reviewer.sees('Les patients ne la voient pas');
  await visitor.touch('Se connecter pour commander');
  await lookItUp();
  await visitor.sees('Aucune fiche ici');
});
