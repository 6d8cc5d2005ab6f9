import type { ImportPreview } from '@furasira/contract/routes/pharmacies';
import { IMPORT_EFFECTS } from '@furasira/contract/rules/pharmacies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Detail, EmptyState, List, ListRow, RowsCard, Screen, Segmented } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { formatNumber, joinFacts } from '../../../i18n/format';
import { useApplyImport, useImportLines } from '../../../services/pharmacies';
import { ImportLineCard } from './ImportLineCard';

interface Props {
  preview: ImportPreview;
  fileName: string;
  onPickAnother: () => void;
}

const counted = (count: number): { count: number; figure: string } => ({
  count,
  figure: formatNumber(count),
});

export function ImportReview({ preview, fileName, onPickAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, added, changed, unchanged, leftOut } = preview;
  const [show, setShow] = useState<'matched' | 'leftOut'>(leftOut > 0 ? 'leftOut' : 'matched');
  const lines = useImportLines(id, show);
  const apply = useApplyImport();
  const pickAnother = {
    icon: 'folder-open',
    label: t('pharmacies.anotherFile'),
    onPress: onPickAnother,
  } as const;
  const summary = joinFacts(
    ...IMPORT_EFFECTS.map(
      (effect) => preview[effect] > 0 && t(`pharmacies.total_${effect}`, counted(preview[effect])),
    ),
  );

  if (apply.isSuccess) {
    return (
      <Screen title={t('pharmacies.import')}>
        <EmptyState
          art="success"
          title={t('pharmacies.imported')}
          text={summary}
          action={{ icon: 'cube', label: t('pharmacies.seeStock'), onPress: () => navigator.popTo('Stock') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      fill
      title={t('pharmacies.preview')}
      action={pickAnother}
      dock={
        added + changed > 0 ? (
          <Button
            icon="checkmark-circle"
            label={t('pharmacies.applyImport', counted(added + changed))}
            busy={apply.isPending}
            onPress={() => apply.mutate({ params: { id } })}
          />
        ) : (
          <>
            <Detail centered>{t('pharmacies.nothingToApply')}</Detail>
            <Button look="soft" {...pickAnother} />
          </>
        )
      }
    >
      <List
        query={lines}
        items={lines.data?.map((line) => ({ ...line, id: String(line.line) }))}
        header={
          <>
            <RowsCard>
              <ListRow icon="document-text" tone="good" title={fileName} subtitle={summary} />
            </RowsCard>
            <Segmented
              label={t('pharmacies.preview')}
              options={[
                {
                  value: 'matched',
                  label: t('pharmacies.tab_matched', counted(added + changed + unchanged)),
                },
                { value: 'leftOut', label: t('pharmacies.tab_leftOut', counted(leftOut)) },
              ]}
              value={show}
              onChange={setShow}
            />
          </>
        }
        empty={{
          art: show === 'matched' ? 'search' : 'success',
          title: t(`pharmacies.none_${show}`),
          text: t(`pharmacies.noneText_${show}`),
        }}
        renderItem={(line) => <ImportLineCard {...line} />}
      />
    </Screen>
  );
}
