import { expect, test } from '../support/journey';
import { HOME } from '../support/orders';

test('a patient asks for a home visit, and the provider confirms and finishes it', async ({
  openPhone,
  server,
}) => {
  const account = await server.login('free');
  await account.call('POST /addresses', { body: HOME });
  const [patient, provider] = await Promise.all([openPhone(account), openPhone('provider')]);
  await provider.sees('Aucun rendez-vous');
  await provider.capture('provider-visits-empty');

  await patient.touch('Bien-être');
  await patient.sees('Assitan Dembélé');
  await patient.capture('patient-wellness');
  await patient.touch(/Assitan Dembélé/);
  await patient.getByRole('radio', { name: 'À domicile' }).click();
  await patient.sees(HOME.landmark);
  await patient.capture('patient-provider');
  await patient.touch('14:00');
  await patient.write('Un mot pour le soignant (facultatif)', 'Pansement à refaire');
  await patient.getByRole('dialog').getByRole('button', { name: /14:00/ }).click();
  await patient.sees('Votre demande est partie');

  await provider.sees('1 demande à confirmer');
  await provider.capture('provider-visits');
  await provider.touch('Confirmer');
  await patient.sees('Assitan Dembélé a confirmé');
  await patient.capture('patient-visit');

  await provider.touch(/^Awa Traoré/);
  await provider.sees('Pansement à refaire');
  await provider.sees(/57.ans/);
  await provider.button(/^Appeler Awa/).waitFor();
  await provider.capture('provider-visit');
  await provider.touch('Le soin est fait');
  await patient.sees('Terminé');
  await expect(patient.button('Annuler le rendez-vous')).toHaveCount(0);
});
