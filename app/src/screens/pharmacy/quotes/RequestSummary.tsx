import type { ReceivedRequest } from '@furasira/contract/routes/prescriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Column, Icon, ListRow, Row, Text, Touchable } from '../../../components';
import { Photo } from '../../../components/photos/Photo';
import { useAccent } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { colors, sizes } from '../../../theme';
import { describeOrigin, describePatient } from './describe-request';

const PHOTO_WIDTH = 72;

interface Props {
  request: ReceivedRequest;
  /** A plain row of the page, where the dark header has no room for it. */
  inline?: boolean;
}

/** Who asks and from where. It opens the photos, if there are any. */
export function RequestSummary({ request, inline }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const { highlight } = useAccent();
  const { fileRefs } = request;
  const [photo] = fileRefs;
  const caption = photo
    ? t('prescriptions.enlarge', { count: fileRefs.length })
    : t('prescriptions.fromDoctor');

  const size = inline ? sizes.touch : PHOTO_WIDTH;
  const picture = photo ? <Photo fileRef={photo} size={size} /> : <ArtDisc picture="doctor" size={size} />;
  const enlarge = photo ? () => navigator.navigate('PhotoViewer', { fileRefs }) : undefined;
  const patient = describePatient(request);
  const origin = describeOrigin(request, now);
  if (inline) return <ListRow leading={picture} title={patient} subtitle={origin} onPress={enlarge} />;

  const summary = (
    <Row gap="lg">
      {picture}
      <Column gap="xs" grow>
        <Text variant="heading" color={colors.white}>
          {patient}
        </Text>
        <Text variant="small" color={colors.onDark}>
          {origin}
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
    <Touchable label={caption} onPress={enlarge}>
      {summary}
    </Touchable>
  );
}
