import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArtDisc, Card, Column, Icon, Row, Toggle } from '../../../components';
import { RequestPhoto } from '../../../components/prescriptions/RequestPhoto';
import { usePictureMode } from '../../../context/preferences';
import { colors, space } from '../../../theme';

interface Props {
  fileRefs: string[];
  value: boolean;
  onChange: (consent: boolean) => void;
  disabled: boolean;
}

export function ConsentCard({ fileRefs, ...consent }: Props): ReactNode {
  const { t } = useTranslation();
  const pictureMode = usePictureMode();
  const photo = <RequestPhoto fileRefs={fileRefs} size={62} />;
  const arrow = <Icon name="arrow-forward" color={consent.value ? colors.green : colors.faint} />;

  return (
    <Card style={styles.card}>
      {pictureMode && (
        <Row gap="none">
          {photo}
          <Row gap="none" justify="space-evenly" grow style={!consent.value && styles.unlit}>
            {arrow}
            <ArtDisc picture="medicines" size={68} />
            {arrow}
            <ArtDisc picture="record" size={68} />
          </Row>
        </Row>
      )}
      <Row>
        {!pictureMode && photo}
        <Column grow>
          <Toggle title={t('prescriptions.consent')} detail={t('prescriptions.consentDetail')} {...consent} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, unlit: { opacity: 0.35 } });
