import type { Quote, QuoteLine } from '@furasira/contract/routes/prescriptions';
import { countLines, lineTitle, totalWithDelivery } from '@furasira/contract/rules/quotes';
import type { PillProps } from '../../../components';
import { describeOffer } from '../../../components/medicines/describe-offer';
import { i18n } from '../../../i18n';
import { formatFrancs, pharmacyName } from '../../../i18n/format';

export function quoteMarks({ lines, cheapest, nearest }: Quote): PillProps[] {
  const missing = countLines(lines, 'missing');
  const equivalents = countLines(lines, 'equivalent');
  const marks: (PillProps | false)[] = [
    missing > 0
      ? {
          tone: 'bad',
          icon: 'remove-circle',
          label: i18n.t('prescriptions.missingCount', { count: missing }),
        }
      : { tone: 'good', icon: 'checkmark-circle', label: i18n.t('prescriptions.complete') },
    equivalents > 0 && {
      tone: 'waiting',
      icon: 'swap-horizontal',
      label: i18n.t('prescriptions.equivalentCount', { count: equivalents }),
    },
    cheapest && { tone: 'moving', icon: 'pricetag', label: i18n.t('prescriptions.cheapest') },
    nearest && { tone: 'violet', icon: 'location', label: i18n.t('prescriptions.nearest') },
  ];
  return marks.filter((mark) => mark !== false);
}

export function replacedName({ insteadOf }: QuoteLine): string {
  return insteadOf
    ? i18n.t('prescriptions.insteadOf', { name: lineTitle(insteadOf) })
    : i18n.t('prescriptions.equivalent');
}

/** Complete or not, how far, how much. */
export function spokenQuote(quote: Quote): string {
  const missing = countLines(quote.lines, 'missing');
  return i18n.t('prescriptions.quoteSpoken', {
    pharmacy: pharmacyName(quote.pharmacy),
    where: describeOffer(quote),
    stock:
      missing > 0
        ? i18n.t('prescriptions.lacksSpoken', { count: missing })
        : i18n.t('prescriptions.hasAllSpoken'),
    amount: formatFrancs(totalWithDelivery(quote)),
  });
}
