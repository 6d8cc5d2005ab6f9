import type { Offer } from '@furasira/contract/routes/pharmacies';
import { i18n } from '../../i18n';
import { formatFrancs, formatKm, joinFacts, pharmacyName } from '../../i18n/format';

/** "1,2 km · ouverte" */
export function describeOffer({ pharmacy, open, onDuty }: Offer): string {
  const whenOpen = onDuty ? 'catalogue.onDuty' : 'catalogue.open';
  return joinFacts(formatKm(pharmacy.distanceKm), i18n.t(open ? whenOpen : 'catalogue.closed'));
}

export function spokenOffer(offer: Offer): string {
  const price = offer.priceXof === undefined ? [] : [formatFrancs(offer.priceXof)];
  return [pharmacyName(offer.pharmacy), describeOffer(offer), ...price].join(', ');
}
