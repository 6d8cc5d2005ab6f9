import { addNewcomer } from '../support/family';
import { expect, test } from '../support/journey';

test('a parent adds a child, who takes over the profile with an invite code', async ({
  openPhone,
  server,
}) => {
  const parent = await openPhone('freemium');
  await parent.touch('Famille');
  await parent.touch('Ajouter un proche');
  await parent.write('Prénom et nom', 'Oumou Coulibaly');
  await parent.write('Date de naissance', '29 02 2012');
  await parent.capture('patient-family-add');
  await parent.touch('Enregistrer');
  await expect(parent.getByRole('dialog')).toBeHidden();
  await parent.capture('patient-family');

  await parent.touch('Oumou Coulibaly, Enfant · 15 ans');
  await parent.touch('Lui donner son propre accès');
  await parent.touch('Obtenir un code');
  const code = await parent.text(/^(\d\d ){4}\d\d$/).innerText();
  await parent.capture('patient-family-invite');

  const child = await openPhone(await addNewcomer(server));
  await child.touch('J’ai un code d’invitation');
  await child.write('Code d’invitation', code);
  await child.touch('Continuer');
  await child.sees('Fanta Coulibaly vous confie le profil « Oumou Coulibaly »');
  await child.capture('patient-family-join');
  await child.touch('Oui, rejoindre la famille');
  await child.touch('Famille');
  await child.sees('Fanta Coulibaly veille sur votre santé');
  await child.capture('patient-family-minor');

  await parent.touch('Mettre fin au lien');
  await parent.getByRole('dialog').getByRole('button', { name: 'Mettre fin au lien' }).click();
  await parent.sees('Mes proches');
  await expect(parent.text('Oumou Coulibaly')).toHaveCount(0);
  await child.sees('Un parent peut vous ajouter');
});
