import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyBanner, Screen, SectionLabel } from '../../../components';
import { usePictureMode } from '../../../context/preferences';
import { useDraft } from '../../../context/prescription-draft';
import { usePerk } from '../../../context/upgrade';
import { useResumeCapture } from '../../../hooks/useResumeCapture';
import { useTracking } from '../../../services/tracking';
import { describeRow } from '../tracking/describe-row';
import { HomeHeader } from './HomeHeader';
import { InvitationCard } from './InvitationCard';
import { LiveCard } from './LiveCard';
import { ServiceTiles } from './ServiceTiles';
import { UnreadMessages } from './UnreadMessages';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const tracking = useTracking();
  const pictureMode = usePictureMode();
  const hasMessages = usePerk('messages').has;
  const hasDraft = useDraft().pages.length > 0;
  useResumeCapture();
  const urgent = tracking.data?.[0];
  const spoken = urgent ? t('home.spokenWithNews', { news: describeRow(urgent).title }) : t('home.spoken');

  return (
    <Screen
      title={t('tabs.home')}
      spoken={spoken}
      header={<HomeHeader spoken={spoken} />}
      onRefresh={tracking.refetch}
    >
      {hasMessages && <UnreadMessages />}
      {urgent ? (
        <LiveCard row={urgent} />
      ) : (
        !pictureMode && <InvitationCard about={hasDraft ? 'draft' : 'invitation'} />
      )}
      {!pictureMode && <SectionLabel text={t('home.services')} />}
      <ServiceTiles />
      <EmergencyBanner />
    </Screen>
  );
}
