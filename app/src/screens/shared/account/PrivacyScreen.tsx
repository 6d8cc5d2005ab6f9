import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Hero, ListRow, RowsCard, Screen, WithSpeaker } from '../../../components';

const TOPICS = [
  { topic: 'record', icon: 'folder', tone: 'moving' },
  { topic: 'photo', icon: 'camera', tone: 'violet' },
  { topic: 'pharmacy', icon: 'storefront', tone: 'good' },
  { topic: 'doctor', icon: 'medkit', tone: 'brand' },
  { topic: 'courier', icon: 'bicycle', tone: 'orange' },
  { topic: 'support', icon: 'help-buoy', tone: 'waiting' },
  { topic: 'phone', icon: 'phone-portrait', tone: 'neutral' },
  { topic: 'deletion', icon: 'trash', tone: 'bad' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('account.privacy')}
      spoken={`${t('account.privacyTitle')}. ${t('account.privacy_record_text')}`}
    >
      <Hero
        leading={<ArtDisc picture="lock" size={72} />}
        title={t('account.privacyTitle')}
        subtitle={t('account.privacyText')}
      />
      <RowsCard>
        {TOPICS.map(({ topic, ...look }) => (
          <WithSpeaker
            key={topic}
            label={t(`account.privacy_${topic}`)}
            spoken={t(`account.privacy_${topic}_text`)}
          >
            <ListRow
              {...look}
              title={t(`account.privacy_${topic}`)}
              detail={t(`account.privacy_${topic}_text`)}
            />
          </WithSpeaker>
        ))}
      </RowsCard>
    </Screen>
  );
}
