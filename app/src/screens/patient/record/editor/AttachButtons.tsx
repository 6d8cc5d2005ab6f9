import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, type IconName } from '../../../../components';
import type { Attachment, FileSource } from './useAttachment';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'images' },
  { source: 'pdf', icon: 'document-attach' },
];

export function AttachButtons({ pick, progress, problem, retry }: Attachment): ReactNode {
  const { t } = useTranslation();
  if (progress !== undefined)
    return (
      <Notice
        tone="moving"
        icon="cloud-upload"
        text={t('records.uploading', { percent: Math.round(progress * 100) })}
      />
    );

  return (
    <>
      {problem !== undefined && (
        <Notice tone="bad" text={problem}>
          {retry && (
            <Button compact look="outline" icon="refresh" label={t('common.retry')} onPress={retry} />
          )}
        </Notice>
      )}
      <Row wrap gap="sm">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            grow
            compact
            look="soft"
            icon={icon}
            label={t(`records.${source}`)}
            onPress={() => pick(source)}
          />
        ))}
      </Row>
    </>
  );
}
