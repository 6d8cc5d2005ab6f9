import type { Offer } from '@furasira/contract/routes/pharmacies';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  Icon,
  Pill,
  RadioMark,
  Row,
  Text,
  Touchable,
  WithSpeaker,
  type PillProps,
} from '../../../components';
import { describeOffer, spokenOffer } from '../../../components/medicines/describe-offer';
import { usePictureMode } from '../../../context/preferences';
import { formatFrancs, pharmacyName } from '../../../i18n/format';
import { colors } from '../../../theme';

interface Props {
  offer: Offer;
  pill: PillProps | undefined;
  selected: boolean;
  /** Without it, the offer is shown only for comparison. */
  onSelect: (() => void) | undefined;
}

export function OfferCard({ offer, pill, selected, onSelect }: Props): ReactNode {
  const name = pharmacyName(offer.pharmacy);
  const large = usePictureMode();
  const price =
    offer.priceXof === undefined ? (
      <Icon name="lock-closed" size={18} color={colors.faint} />
    ) : (
      <Text variant={large ? 'display' : 'heading'}>{formatFrancs(offer.priceXof)}</Text>
    );
  const content = (
    <Row>
      {onSelect && <RadioMark selected={selected} />}
      <Column grow gap="xs" align="flex-start">
        {pill && <Pill {...pill} />}
        <Text variant="strong">{name}</Text>
        <Text variant="small">{describeOffer(offer)}</Text>
        {large && price}
      </Column>
      {!large && price}
    </Row>
  );

  return (
    <Card selected={selected}>
      <WithSpeaker label={name} spoken={spokenOffer(offer)}>
        {onSelect ? (
          <Touchable role="radio" aria-checked={selected} label={spokenOffer(offer)} onPress={onSelect}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </WithSpeaker>
    </Card>
  );
}
