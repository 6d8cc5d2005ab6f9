import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Detail, IconButton, Pill, Row, Text } from '../../../components';
import { thumbnailStyle } from '../../../components/photos/Photo';
import { Gauge } from '../../../components/prescriptions/Gauge';
import { RequestPhoto } from '../../../components/prescriptions/RequestPhoto';
import type { DraftPage } from '../../../context/prescription-draft';

const PHOTO_WIDTH = 72;

const STATES = {
  unsent: { tone: 'neutral', icon: 'cloud-offline' },
  good: { tone: 'good', icon: 'checkmark-circle' },
  dark: { tone: 'waiting', icon: 'moon' },
  blurred: { tone: 'waiting', icon: 'eye-off' },
} as const;

interface Props {
  page: DraftPage;
  number: number;
  /** Set while any page is being uploaded. */
  progress: number | undefined;
  onRetake: () => void;
  onRemove: () => void;
}

export function flawOf({ quality }: DraftPage): 'dark' | 'blurred' | undefined {
  return quality === 'good' ? undefined : quality;
}

export function PageCard({ page, number, progress, onRetake, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { uri, fileRef, quality: state = 'unsent' } = page;
  const flaw = flawOf(page);
  const busy = progress !== undefined;
  const title = t('prescriptions.page', { number });

  return (
    <Card attention={flaw !== undefined}>
      <Row>
        {fileRef ? (
          <RequestPhoto fileRefs={[fileRef]} size={PHOTO_WIDTH} />
        ) : (
          <Image
            source={uri}
            cachePolicy="none"
            accessibilityLabel={title}
            style={thumbnailStyle(PHOTO_WIDTH)}
          />
        )}
        <Column gap="sm" grow>
          <Text variant="heading">{title}</Text>
          {busy && !fileRef ? (
            <>
              <Gauge
                share={progress}
                role="progressbar"
                aria-label={title}
                aria-valuenow={Math.round(100 * progress)}
              />
              <Text variant="small">
                {t('prescriptions.uploading', { percent: Math.round(100 * progress) })}
              </Text>
            </>
          ) : (
            <Row>
              <Pill label={t(`prescriptions.page_${state}`)} {...STATES[state]} />
            </Row>
          )}
        </Column>
        <IconButton
          look="bare"
          icon="trash-outline"
          label={t('prescriptions.removePage', { number })}
          disabled={busy}
          onPress={onRemove}
        />
      </Row>
      {flaw && (
        <>
          <Detail>{t(`prescriptions.advice_${flaw}`)}</Detail>
          <Button
            icon="camera-reverse"
            label={t('prescriptions.retake')}
            disabled={busy}
            onPress={onRetake}
          />
        </>
      )}
    </Card>
  );
}
