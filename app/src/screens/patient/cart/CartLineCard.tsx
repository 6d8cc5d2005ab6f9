import type { CheckedLine } from '@furasira/contract/routes/cart';
import { mostPerLine } from '@furasira/contract/rules/cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, ListRow, Notice, Row, Stepper, Text } from '../../../components';
import { describePack, shownTitle } from '../../../components/medicines/describe-medicine';
import { FormPicture } from '../../../components/medicines/FormPicture';
import { setQuantity, type CartLine } from '../../../context/cart';
import { useNavigator } from '../../../hooks/navigation';
import { formatFrancs } from '../../../i18n/format';
import { space } from '../../../theme';
import { BulkQuantity } from './BulkQuantity';

export type PricedLine = CartLine & Omit<CheckedLine, 'medicineId'>;

export function CartLineCard({ line, bulk }: { line: PricedLine; bulk: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { medicine, qty, state, priceXof, addedAtXof } = line;
  const name = shownTitle(medicine);
  const quantity = { label: name, value: qty, onChange: (value: number) => setQuantity(medicine.id, value) };

  return (
    <Card attention={state !== 'available'}>
      <ListRow
        leading={<FormPicture form={medicine.form} size={48} />}
        title={name}
        subtitle={describePack(medicine)}
        trailing={
          <View style={styles.remove}>
            <IconButton
              look="bare"
              icon="trash-outline"
              label={t('cart.remove', { name })}
              onPress={() => setQuantity(medicine.id, 0)}
            />
          </View>
        }
      />
      {state === 'available' ? (
        <Row wrap justify="space-between">
          {bulk ? <BulkQuantity {...quantity} /> : <Stepper {...quantity} max={mostPerLine(false)} />}
          {priceXof !== undefined && <Text variant="heading">{formatFrancs(qty * priceXof)}</Text>}
        </Row>
      ) : (
        <Notice tone="bad" text={t(`cart.${state}`)}>
          <Button
            compact
            look="outline"
            icon="search"
            label={t('cart.findAgain')}
            onPress={() => navigator.push('Medicine', { medicineId: medicine.id })}
          />
        </Notice>
      )}
      {!bulk && qty === mostPerLine(false) && (
        <Text variant="small">{t('cart.mostReached', { limit: qty })}</Text>
      )}
      {priceXof !== undefined && addedAtXof !== undefined && priceXof !== addedAtXof && (
        <Notice
          tone={priceXof > addedAtXof ? 'waiting' : 'good'}
          icon="pricetag"
          text={t('cart.priceChanged', { before: formatFrancs(addedAtXof), now: formatFrancs(priceXof) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ remove: { marginHorizontal: -space.md } });
