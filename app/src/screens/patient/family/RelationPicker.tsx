import { RELATIONS, type Relation } from '@furasira/contract/rules/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Row, Text, type IconName } from '../../../components';

const ICONS: Record<Relation, IconName> = {
  child: 'happy',
  parent: 'accessibility',
  spouse: 'heart',
  other: 'people',
};

export function RelationPicker({
  value,
  onChange,
}: {
  value: Relation;
  onChange: (relation: Relation) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="label">{t('family.relation')}</Text>
      <Row wrap gap="sm">
        {RELATIONS.map((relation) => (
          <Chip
            key={relation}
            icon={ICONS[relation]}
            label={t(`family.relation_${relation}`)}
            selected={relation === value}
            onPress={() => onChange(relation)}
          />
        ))}
      </Row>
    </Column>
  );
}
