import type { Phone } from './phone';

/** From the search screen to a product's own, by a title such as "Doliprane 500 mg". */
export async function openMedicine(phone: Phone, title: string) {
  await phone.write('Nom du médicament', title);
  await phone
    .button(new RegExp(`^${title.replaceAll(' ', '\\s')},`))
    .first()
    .click();
}

/** From Home to the cart, holding these products from the pharmacy proposed for the first. */
export async function fillCart(phone: Phone, ...titles: string[]) {
  for (const [index, title] of titles.entries()) {
    await phone.touch(index === 0 ? 'Médicaments' : 'Ajouter un médicament');
    await openMedicine(phone, title);
    if (index > 0) await phone.sees('Votre panier');
    await phone.touch(/^Ajouter au panier/);
    await phone.button('Commander').waitFor();
  }
}
