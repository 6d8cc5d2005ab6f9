import type { Consultation } from '@furasira/contract/routes/consultations';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccent } from '../../context/preferences';
import { useDevice } from '../../device';
import { sendingOf, type CallState } from '../../services/call/call-state';
import { colors, radii, space } from '../../theme';
import { CALL_SCRIM } from '../../theme/calls';
import { showToast } from '../../utils/toast';
import { Avatar, Column, Headline, Notice, Speaker, Text } from '../index';
import { doctorName } from '../slots/doctor-name';
import { CallControls } from './CallControls';
import { useCall } from './useCall';

/** The one thing most in the way of being heard and seen. */
function Hindrance({ call, otherName }: { call: CallState; otherName: string }): ReactNode {
  const { t } = useTranslation();
  if (call.refused.microphone)
    return <Notice tone="bad" icon="mic-off" text={t('consultations.microphoneRefused')} />;
  if (call.phase === 'connected' && !call.otherSends.microphone)
    return <Notice tone="neutral" icon="mic-off" text={t('consultations.otherMuted', { name: otherName })} />;
  if (call.audioOnly) return <Notice icon="cellular" text={t('consultations.audioOnlyNotice')} />;
  return call.refused.camera && <Notice icon="videocam-off" text={t('consultations.cameraRefused')} />;
}

interface Props {
  consultation: Consultation;
  side: 'doctor' | 'patient';
  onLeave: () => void;
}

/** The whole screen during a call. Unmounting it hangs up. */
export function CallStage({ consultation: { callId, doctor, patient }, side, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const { Player } = useDevice().calls;
  const { top, bottom } = useSafeAreaInsets();
  const { header } = useAccent();
  const [call, actions] = useCall(callId, side);
  const { phase } = call;

  const leaveToOtherPhone = useEffectEvent(() => {
    showToast(t('consultations.call_moved'), 'moving');
    onLeave();
  });
  useEffect(() => {
    if (phase === 'moved') leaveToOtherPhone();
  }, [phase]);

  const other =
    side === 'doctor'
      ? { name: patient.name, title: patient.name, subtitle: t('common.years', { count: patient.age }) }
      : { name: doctor.name, title: doctorName(doctor.name), subtitle: t(`slots.${doctor.specialty}`) };
  const seesOther = phase === 'connected' && call.otherSends.camera;

  return (
    <View style={styles.stage}>
      <StatusBar style="light" />
      {call.otherFeed && <Player feed={call.otherFeed} />}
      {!seesOther && (
        <LinearGradient colors={header} style={[StyleSheet.absoluteFill, styles.curtain]}>
          <Avatar name={other.name} size={96} />
          <Text variant="strong" role="status" color={colors.white} centered>
            {t(`consultations.call_${phase}`, { name: other.title })}
          </Text>
        </LinearGradient>
      )}
      <Column grow style={[styles.overlay, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}>
        <View style={styles.nameplate}>
          <Headline
            title={other.title}
            subtitle={other.subtitle}
            trailing={
              side === 'patient' && (
                <Speaker look="glass" text={t('consultations.callSpoken', { name: other.title })} />
              )
            }
          />
        </View>
        <Column grow align="flex-end">
          {call.ownFeed && sendingOf(call).camera && (
            <View style={styles.ownPicture}>
              <Player own feed={call.ownFeed} mirrored={call.facing === 'user'} />
            </View>
          )}
        </Column>
        <Hindrance call={call} otherName={other.title} />
        <CallControls call={call} actions={actions} onHangUp={onLeave} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.night },
  curtain: { alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  overlay: { paddingHorizontal: space.md },
  nameplate: {
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radii.card,
    backgroundColor: CALL_SCRIM,
  },
  ownPicture: {
    width: '28%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.dusk,
  },
});
