import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Screen, SectionLabel, type ButtonProps } from '../../../components';
import { FlowSteps } from '../../../components/prescriptions/FlowSteps';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { errorMessage } from '../../../services/api-error';
import { flawOf, PageCard } from './PageCard';
import { PhotoGuide } from './PhotoGuide';
import { usePages } from './usePages';

export function PhotoStep(): ReactNode {
  const { t } = useTranslation();
  const short = useShortScreen();
  const camera = useCameraAccess();
  const { pages, progress, error, take, remove, proceed } = usePages(camera.recheck);
  const busy = progress !== undefined;
  const flaw = pages.map(flawOf).find(Boolean);
  const sources = camera.denied ? (['gallery'] as const) : (['camera', 'gallery'] as const);

  const sourceButtons = (lookOf: (rank: number) => Partial<ButtonProps>): ReactNode =>
    sources.map((source, rank) => (
      <Button
        key={source}
        icon={source === 'camera' ? 'camera' : 'images'}
        label={t(`prescriptions.from_${source}`)}
        disabled={busy}
        onPress={() => take(source, pages.length)}
        {...lookOf(rank)}
      />
    ));

  function nextStep(): { spoken: string; dock: ReactNode } {
    const next = { busy, onPress: proceed, icon: 'arrow-forward' } as const;
    if (pages.length === 0) {
      return {
        spoken: t(camera.denied ? 'prescriptions.cameraDenied' : 'prescriptions.photoSpoken'),
        dock: sourceButtons((rank) => (rank === 0 ? {} : { look: short ? 'link' : 'soft' })),
      };
    }
    if (error)
      return {
        spoken: errorMessage(error),
        dock: <Button {...next} icon="refresh" label={t('common.retry')} />,
      };
    return flaw
      ? {
          spoken: t(`prescriptions.advice_${flaw}`),
          dock: <Button {...next} look="soft" label={t('prescriptions.continueAnyway')} />,
        }
      : {
          spoken: t(busy ? 'prescriptions.uploadingSpoken' : 'prescriptions.pagesSpoken'),
          dock: <Button {...next} label={t('common.continue')} />,
        };
  }

  return (
    <Screen title={t('prescriptions.title')} pinned={<FlowSteps step="photo" />} {...nextStep()}>
      {camera.denied && pages.length === 0 && (
        <Notice icon="videocam-off" text={t('prescriptions.cameraDenied')}>
          <Button
            compact
            look="outline"
            icon="camera"
            label={t('prescriptions.allowCamera')}
            onPress={camera.allow}
          />
        </Notice>
      )}
      {error && <Notice tone="bad" text={errorMessage(error)} />}
      {pages.length === 0 && <PhotoGuide />}
      {pages.map((page, place) => (
        <PageCard
          key={page.uri}
          page={page}
          number={place + 1}
          progress={progress}
          onRetake={() => take(sources[0], place)}
          onRemove={() => remove(place)}
        />
      ))}
      {pages.length > 0 && pages.length < REQUEST_RULES.pages && (
        <>
          <SectionLabel text={t('prescriptions.anotherPage')} />
          <Row gap="sm" wrap>
            {sourceButtons(() => ({ look: 'outline', compact: true, grow: true }))}
          </Row>
        </>
      )}
    </Screen>
  );
}
