import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Switch, Text } from '../../components';
import { usePractice, useUpdatePractice } from '../../services/slots';
import { colors, radii, space } from '../../theme';
import { showToast } from '../../utils/toast';

export function OnCallSwitch(): ReactNode {
  const { t } = useTranslation();
  const practice = usePractice().data;
  const update = useUpdatePractice();

  function setOnCall(onCall: boolean): void {
    const effect = t(onCall ? 'consultations.onCallYes' : 'consultations.onCallNo');
    update.mutate({ body: { onCall } }, { onSuccess: () => showToast(effect) });
  }

  return (
    <Column gap="none" align="center" style={styles.plate}>
      <Text variant="caption" color={colors.navy} aria-hidden>
        {t('consultations.onCall')}
      </Text>
      <Switch
        label={t('consultations.onCall')}
        value={practice?.onCall ?? false}
        disabled={!practice || update.isPending}
        onChange={setOnCall}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.button,
    backgroundColor: colors.white,
  },
});
