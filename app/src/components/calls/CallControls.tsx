import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sendingOf, type CallState } from '../../services/call/call-state';
import { colors, radii, sizes, space } from '../../theme';
import { CALL_SCRIM } from '../../theme/calls';
import { Icon, Row, Touchable, type IconName } from '../index';
import type { CallActions } from './useCall';

interface ControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'plain' | 'engaged' | 'hangUp';
  disabled?: boolean;
}

function Control({ icon, look = 'plain', ...touchable }: ControlProps): ReactNode {
  return (
    <Touchable style={[styles.control, styles[look]]} {...touchable}>
      <Row style={look === 'hangUp' && styles.receiverDown}>
        <Icon name={icon} size={26} color={look === 'engaged' ? colors.night : colors.white} />
      </Row>
    </Touchable>
  );
}

export function CallControls({
  call,
  actions,
  onHangUp,
}: {
  call: CallState;
  actions: CallActions;
  onHangUp: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { microphone, camera } = sendingOf(call);
  return (
    <Row gap="sm" justify="space-between" style={styles.bar}>
      <Control
        icon={microphone ? 'mic' : 'mic-off'}
        look={microphone ? 'plain' : 'engaged'}
        label={t(microphone ? 'consultations.mute' : 'consultations.unmute')}
        onPress={() => actions.toggle('microphone')}
      />
      <Control
        icon={camera ? 'videocam' : 'videocam-off'}
        look={camera || call.audioOnly ? 'plain' : 'engaged'}
        label={t(camera ? 'consultations.cameraOff' : 'consultations.cameraOn')}
        disabled={call.audioOnly}
        onPress={() => actions.toggle('camera')}
      />
      <Control
        icon="camera-reverse"
        label={t('consultations.flipCamera')}
        disabled={!camera}
        onPress={actions.flipCamera}
      />
      <Control
        icon="ear"
        look={call.audioOnly ? 'engaged' : 'plain'}
        label={t(call.audioOnly ? 'consultations.backToVideo' : 'consultations.audioOnly')}
        onPress={() => actions.setAudioOnly(!call.audioOnly)}
      />
      <Control icon="call" look="hangUp" label={t('consultations.hangUp')} onPress={onHangUp} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.md, borderRadius: radii.round, backgroundColor: CALL_SCRIM },
  control: {
    flex: 1,
    maxWidth: sizes.pictureButton,
    aspectRatio: 1,
    alignItems: 'center',
    borderRadius: radii.round,
  },
  plain: { backgroundColor: colors.glass },
  engaged: { backgroundColor: colors.white },
  hangUp: { backgroundColor: colors.emergency },
  receiverDown: { transform: [{ rotate: '135deg' }] },
});
