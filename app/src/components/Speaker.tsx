import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePictureMode } from '../context/preferences';
import { useSpeak, type Spoken } from '../hooks/useSpeak';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Layout';

interface Props {
  text: Spoken;
  /** The control that it speaks for. Without one it speaks for the screen. */
  about?: string;
  look?: IconButtonProps['look'];
}

export function Speaker({ text, about, look }: Props): ReactNode {
  const { t } = useTranslation();
  const speak = useSpeak(useIsFocused());
  return (
    <IconButton
      icon={about ? 'volume-high' : 'volume-high-outline'}
      label={about ? t('common.listenTo', { label: about }) : t('common.listen')}
      look={look ?? (about ? 'tint' : 'square')}
      onPress={() => speak(text)}
    />
  );
}

/** In picture mode, puts a speaker beside a control. Being outside it, the speaker cannot trigger it. */
export function WithSpeaker({
  label,
  spoken = label,
  children,
}: {
  label: string;
  spoken?: Spoken;
  children: ReactNode;
}): ReactNode {
  if (!usePictureMode()) return children;
  return (
    <Row gap="sm">
      <Column grow>{children}</Column>
      <Speaker text={spoken} about={label} />
    </Row>
  );
}
