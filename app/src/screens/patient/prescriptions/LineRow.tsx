import { lineTitle } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, ListRow, Row, Text } from '../../../components';
import { fitsBesidePicture } from '../../../components/medicines/describe-medicine';
import { FormPicture } from '../../../components/medicines/FormPicture';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { usePictureMode } from '../../../context/preferences';
import { joinFacts } from '../../../i18n/format';
import { space } from '../../../theme';
import type { ShownLine } from '../../../utils/line-edits';

interface Props {
  line: ShownLine;
  onEdit: () => void;
}

function Quantity({ line: { name, qty }, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.toEdge}>
      <Text variant="heading">× {qty}</Text>
      <IconButton
        look="bare"
        icon="create-outline"
        label={t('prescriptions.editLine', { name })}
        onPress={onEdit}
      />
    </Row>
  );
}

export function LineRow({ line, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, dose, form, qty, sure } = line;
  if (usePictureMode()) {
    const picture = sure ? (
      <FormPicture form={form ?? 'other'} size={48} />
    ) : (
      <LineMark mark="unsure" size={48} />
    );
    return (
      <ListRow
        leading={fitsBesidePicture(name) && picture}
        title={name}
        subtitle={joinFacts(`${dose} × ${qty}`.trim(), !sure && t('prescriptions.leftToPharmacist'))}
        onPress={onEdit}
      />
    );
  }
  return (
    <ListRow
      leading={<LineMark mark={sure ? 'available' : 'unsure'} />}
      title={sure ? name : t('prescriptions.asRead', { text: name })}
      subtitle={joinFacts(
        dose,
        form && t(`catalogue.form_${form}`).toLowerCase(),
        !sure && t('prescriptions.leftToPharmacist'),
      )}
      trailing={<Quantity line={line} onEdit={onEdit} />}
    />
  );
}

interface UnsureProps extends Props {
  onPick: (name: string) => void;
  onLeave: () => void;
}

export function UnsureLineCard({ line, onPick, onLeave, onEdit }: UnsureProps): ReactNode {
  const { t } = useTranslation();
  const { suggestions = [] } = line;
  return (
    <Card attention style={styles.unsure}>
      <ListRow
        leading={<LineMark mark="unsure" />}
        title={t('prescriptions.asRead', { text: lineTitle(line) })}
        subtitle={t(suggestions.length > 0 ? 'prescriptions.unsureIsIt' : 'prescriptions.unsure')}
        trailing={<Quantity line={line} onEdit={onEdit} />}
      />
      <Row gap="sm" wrap>
        {suggestions.map((name) => (
          <Button key={name} compact grow look="soft" label={name} onPress={() => onPick(name)} />
        ))}
        <Button compact grow look="outline" label={t('prescriptions.leaveToPharmacist')} onPress={onLeave} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toEdge: { marginRight: -space.md },
  unsure: { gap: space.sm, paddingTop: space.md },
});
