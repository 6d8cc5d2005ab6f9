import type { ReceivedRequest } from '@furasira/contract/routes/prescriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Column, Icon, Row, Text, Touchable } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import { useAccent } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { colors } from '../../../theme';
import { describeOrigin, describePatient } from './describe-request';

const PHOTO_WIDTH = 72;

/** Who asks and from where, for the dark header. It opens the photos, if there are any. */
export function RequestSummary({ request }: { request: ReceivedRequest }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const { highlight } = useAccent();
  const { fileRefs } = request;
  const [photo] = fileRefs;
  const caption = photo ? t('prescriptions.enlarge', { count: fileRefs.length }) : t('prescriptions.fromDoctor');

  const summary = (
    <Row gap="lg">
      {photo ? <Photo fileRef={photo} size={PHOTO_WIDTH} /> : <ArtDisc picture="doctor" size={PHOTO_WIDTH} />}
      <Column gap="xs" grow>
        <Text variant="heading" color={colors.white}>
          {describePatient(request)}
        </Text>
        <Text variant="small" color={colors.onDark}>
          {describeOrigin(request, now)}
        </Text>
        <Row gap="sm">
          <Icon name={photo ? 'expand' : 'shield-checkmark'} size={16} color={highlight} />
          <Text variant="label" color={highlight} grow>
            {caption}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  if (!photo) return summary;
  return (
    <Touchable label={caption} onPress={() => navigator.navigate('PhotoViewer', { fileRefs })}>
      {summary}
    </Touchable>
  );
}
