import type { RecordFile } from '@furasira/contract/routes/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, IconTile, ListRow, Row, RowsCard } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import { useNavigator } from '../../../hooks/navigation';
import { useOpenPdf } from '../../../services/records';
import { sizes } from '../../../theme';

interface Props {
  files: RecordFile[];
  onRemove?: (file: RecordFile) => void;
}

export function FileRows({ files, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pdf = useOpenPdf();
  if (files.length === 0) return null;

  function open({ kind, fileRef }: RecordFile): void {
    if (kind === 'photo') navigator.navigate('PhotoViewer', { fileRefs: [fileRef] });
    else if (!pdf.isPending) pdf.mutate(fileRef);
  }

  return (
    <RowsCard>
      {files.map((file, index) => {
        const name = t(`records.file_${file.kind}`, { number: index + 1 });
        return (
          <Row key={file.fileRef} gap="xs">
            <Column grow>
              <ListRow
                leading={
                  file.kind === 'photo' ? (
                    <Photo fileRef={file.fileRef} size={sizes.touch} />
                  ) : (
                    <IconTile name="document-attach" tone="bad" />
                  )
                }
                title={name}
                subtitle={pdf.isPending && pdf.variables === file.fileRef ? t('common.loading') : undefined}
                onPress={() => open(file)}
              />
            </Column>
            {onRemove && (
              <IconButton
                look="bare"
                icon="trash-outline"
                label={t('records.removeNamed', { name })}
                onPress={() => onRemove(file)}
              />
            )}
          </Row>
        );
      })}
    </RowsCard>
  );
}
