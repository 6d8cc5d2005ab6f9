import type { Point } from '@furasira/contract/rules/geo';
import { NEARBY_KM } from '@furasira/contract/rules/pharmacies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '../../../components';
import { ensurePlace, usePlace } from '../../../context/place';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useReach } from '../../../services/prescriptions';
import { colors } from '../../../theme';

interface Props {
  onSend: (from: Point) => void;
  busy: boolean;
  /** The relative whom it is for, who would otherwise be out of sight below the lines. */
  forName?: string | undefined;
  /** The photo is still being read. It is enough by itself, so sending stays possible. */
  early?: boolean;
}

export function SendDock({ onSend, busy, forName, early }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pictureMode = usePictureMode();
  const open = useReach(usePlace()).data?.open;

  return (
    <>
      {forName ? (
        <Text variant="label" centered>
          {t('family.for', { name: forName })}
        </Text>
      ) : null}
      {open !== undefined && !(pictureMode && open > 0) && (
        <Row gap="xs" justify="center">
          <Icon name="storefront-outline" size={16} color={colors.quiet} />
          <Text variant="small" maxFontSizeMultiplier={1.1} style={styles.reach}>
            {t(open > 0 ? 'prescriptions.openNearby' : 'prescriptions.noneOpenNearby', {
              count: open,
              km: NEARBY_KM,
            })}
          </Text>
        </Row>
      )}
      {open === 0 && (
        <Button
          compact
          look="soft"
          icon="moon"
          label={t('prescriptions.seeOnDuty')}
          onPress={() => navigator.navigate('OnDuty')}
        />
      )}
      <Button
        icon="paper-plane"
        look={early ? 'soft' : 'primary'}
        label={t(early ? 'prescriptions.sendNow' : 'prescriptions.askQuotes')}
        busy={busy}
        onPress={() =>
          void ensurePlace().then((place) => place && onSend({ lat: place.lat, lng: place.lng }))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ reach: { flexShrink: 1 } });
