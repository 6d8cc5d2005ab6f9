import { LANGUAGES } from '@furasira/contract/rules/accounts';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Notice, PendingScreen, Screen, Segmented } from '../../components';
import type { ScreenProps } from '../../hooks/navigation';
import { useSheetsInReview, useWithdrawSheet } from '../../services/catalogue';
import { PrescriptionSwitches } from './PrescriptionSwitches';
import { STATUS_LOOKS, statusOf } from './sheet-status';
import { SheetActions } from './SheetActions';
import { useSheetEdit } from './useSheetEdit';

const PARTS = [
  { part: 'uses', rows: 4 },
  { part: 'warnings', rows: 10 },
] as const;

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>): ReactNode {
  const { t } = useTranslation();
  const id = route.params.substanceId;
  const [language, setLanguage] = useState(route.params.language);
  const [incompleteIn, setIncompleteIn] = useState<string>();
  const query = useSheetsInReview(id);
  const withdraw = useWithdrawSheet();
  const saved = query.data?.sheets.find((sheet) => sheet.language === language);
  const edit = useSheetEdit(`${id}:${language}`, saved);
  if (!query.data) return <PendingScreen title={t('catalogue.sheet')} query={query} />;

  const { name, sheets, groups } = query.data;
  const status = statusOf(saved && saved.reviewedAt !== null);
  const french = language === 'fr' ? undefined : sheets.find((sheet) => sheet.language === 'fr');

  return (
    <Screen
      title={name}
      pinned={
        <Segmented
          capsule
          label={t('catalogue.sheetLanguage')}
          options={LANGUAGES.map((value) => ({ value, label: t(`catalogue.language_${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      }
      dock={
        <SheetActions
          params={{ id, language }}
          status={status}
          edit={edit}
          onIncomplete={() => setIncompleteIn(language)}
          onSaved={() => void query.refetch().then(edit.discard)}
        />
      }
    >
      {edit.overtaken && !query.isFetching ? (
        <Notice tone="bad" text={t('errors.sheet_changed')}>
          <Button compact look="outline" label={t('catalogue.takeTheirs')} onPress={edit.discard} />
          <Button
            compact
            look="outline"
            label={t('catalogue.keepMine')}
            onPress={() => edit.change({ revision: saved?.revision ?? 0 })}
          />
        </Notice>
      ) : (
        <Notice {...STATUS_LOOKS[status]} text={t(`catalogue.about_${status}`)}>
          {status === 'approved' && (
            <Button
              compact
              look="outline"
              icon="eye-off"
              label={t('catalogue.withdraw')}
              busy={withdraw.isPending}
              onPress={() => withdraw.mutate({ params: { id, language } })}
            />
          )}
        </Notice>
      )}
      {PARTS.map(({ part, rows }) => (
        <Field
          key={part}
          multiline
          numberOfLines={rows}
          maxLength={LIMITS.textLength}
          label={t(`catalogue.${part}`)}
          placeholder={t(`catalogue.${part}Hint`)}
          hint={french && t('catalogue.inFrench', { text: french[part] })}
          error={incompleteIn === language && !edit.wording[part].trim() && t('catalogue.partMissing')}
          value={edit.wording[part]}
          onChangeText={(text) => edit.change({ [part]: text })}
        />
      ))}
      {edit.unsaved && saved && (
        <Button look="link" icon="arrow-undo" label={t('catalogue.discard')} onPress={edit.discard} />
      )}
      <PrescriptionSwitches groups={groups} />
    </Screen>
  );
}
