import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  Column,
  ListRow,
  Notice,
  RowsCard,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { spreadsheet } from '../../../components/art/pharmacies';
import { errorMessage } from '../../../services/api-error';
import { usePreviewImport } from '../../../services/pharmacies';
import { showToast } from '../../../utils/toast';
import { ImportReview } from './ImportReview';

const COLUMNS = [
  ['name', 'medkit'],
  ['price', 'pricetag'],
  ['quantity', 'cube'],
] as const;

export function StockImportScreen(): ReactNode {
  const { t } = useTranslation();
  const upload = usePreviewImport();

  // Any type is offered: Android gives a CSV received by WhatsApp or Bluetooth all sorts of them.
  function pickFile(): void {
    getDocumentAsync().then(
      ({ assets }) => assets?.[0] && upload.mutate(assets[0]),
      () => showToast(t('common.cannotOpen'), 'bad'),
    );
  }

  if (upload.isSuccess)
    return <ImportReview preview={upload.data} fileName={upload.variables.name} onPickAnother={pickFile} />;

  return (
    <Screen
      title={t('pharmacies.import')}
      dock={
        <Button
          icon="folder-open"
          label={t(upload.isPending ? 'pharmacies.readingFile' : 'pharmacies.pickFile')}
          busy={upload.isPending}
          onPress={pickFile}
        />
      }
    >
      {upload.error ? (
        <Notice tone="bad" text={errorMessage(upload.error)} />
      ) : (
        <Column gap="sm" align="center">
          <ArtDisc picture={spreadsheet} size={112} />
          <Text variant="title" centered>
            {t('pharmacies.importPitch')}
          </Text>
          <Text centered>{t('pharmacies.importText')}</Text>
        </Column>
      )}
      <SectionLabel text={t('pharmacies.columns')} />
      <RowsCard>
        {COLUMNS.map(([column, icon]) => (
          <ListRow
            key={column}
            icon={icon}
            tone="violet"
            title={t(`pharmacies.column_${column}`)}
            subtitle={t(`pharmacies.example_${column}`)}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}
