import { lineTitle } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, ListRow, Row, Text } from '../../../components';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { joinFacts } from '../../../i18n/format';
import { space } from '../../../theme';
import type { ShownLine } from '../../../utils/line-edits';

export function LineRow({ line, onEdit }: { line: ShownLine; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, dose, qty, form, sure } = line;
  return (
    <ListRow
      leading={<LineMark mark={sure ? 'available' : 'unsure'} />}
      title={sure ? name : t('prescriptions.asRead', { text: name })}
      subtitle={joinFacts(dose, form && t(`catalogue.form_${form}`).toLowerCase(), !sure && t('prescriptions.leftToPharmacist'))}
      trailing={
        <Row gap="sm" style={onEdit && styles.toEdge}>
          <Text variant="heading">× {qty}</Text>
          {onEdit && <IconButton look="bare" icon="create-outline" label={t('prescriptions.editLine', { name })} onPress={onEdit} />}
        </Row>
      }
    />
  );
}

interface UnsureProps {
  line: ShownLine;
  onPick: (name: string) => void;
  onLeave: () => void;
  onEdit: () => void;
}

export function UnsureLineCard({ line, onPick, onLeave, onEdit }: UnsureProps): ReactNode {
  const { t } = useTranslation();
  const { qty, suggestions = [] } = line;
  return (
    <Card attention style={styles.unsure}>
      <ListRow
        leading={<LineMark mark="unsure" />}
        title={t('prescriptions.asRead', { text: lineTitle(line) })}
        subtitle={t(suggestions.length > 0 ? 'prescriptions.unsureIsIt' : 'prescriptions.unsure')}
        trailing={<Text variant="heading">× {qty}</Text>}
      />
      <Row gap="sm" wrap>
        {suggestions.map((name) => (
          <Button key={name} compact grow look="soft" label={name} onPress={() => onPick(name)} />
        ))}
        {suggestions.length === 0 && <Button compact grow look="soft" label={t('prescriptions.correct')} onPress={onEdit} />}
        <Button compact grow look="outline" label={t('prescriptions.leaveToPharmacist')} onPress={onLeave} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toEdge: { marginRight: -space.md },
  unsure: { gap: space.sm, paddingTop: space.md },
});
