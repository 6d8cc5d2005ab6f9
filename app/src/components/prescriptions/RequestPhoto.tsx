import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../hooks/navigation';
import { ArtDisc } from '../art/Art';
import { Photo } from '../photos/Photo';
import { Touchable } from '../Touchable';

/** A request's first page, which opens them all. A doctor's prescription has none, and shows the doctor. */
export function RequestPhoto({ fileRefs, size }: { fileRefs: string[]; size: number }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [first] = fileRefs;
  if (!first) return <ArtDisc picture="doctor" size={size} />;
  return (
    <Touchable
      label={t('prescriptions.seePhoto')}
      onPress={() => navigator.navigate('PhotoViewer', { fileRefs })}
    >
      <Photo fileRef={first} size={size} />
    </Touchable>
  );
}
