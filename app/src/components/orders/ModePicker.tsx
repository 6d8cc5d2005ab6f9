import { ORDER_MODES, type OrderMode } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePictureMode } from '../../context/preferences';
import { colors, radii, space } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { WithSpeaker } from '../Speaker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MODE_ICONS } from './step-looks';

function ModeOption({
  mode,
  selected,
  onPress,
}: {
  mode: OrderMode;
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const large = usePictureMode();
  const label = t(`orders.mode_${mode}`);
  const ink = selected ? colors.white : colors.deepBlue;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.option, !large && styles.inline, selected && styles.selected]}
    >
      <Icon name={MODE_ICONS[mode]} size={large ? 36 : 20} color={ink} />
      <Text variant={large ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ModePicker({
  value,
  onChange,
}: {
  value: OrderMode;
  onChange: (mode: OrderMode) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <WithSpeaker label={t('orders.howToGet')} spoken={t('orders.spokenModes')}>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label={t('orders.howToGet')}>
        {ORDER_MODES.map((mode) => (
          <ModeOption key={mode} mode={mode} selected={mode === value} onPress={() => onChange(mode)} />
        ))}
      </Row>
    </WithSpeaker>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.softAqua,
    backgroundColor: colors.tint,
  },
  inline: { flexDirection: 'row', gap: 6 },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
  label: { flexShrink: 1 },
});
