import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReadAloud, type Spoken } from '../hooks/useSpeak';
import { colors, radii, space } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Speaker } from './Speaker';
import { Text } from './Text';

export const InSheetContext = createContext(false);

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Said by its speaker button, and unasked in picture mode. */
  spoken?: Spoken | undefined;
  children?: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);
const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, styles.background]} />
);
const Handle = (): ReactNode => <View style={styles.handle} />;
const MOTION = { duration: 220 };

function ShownSheet({
  open,
  onClose,
  onGone,
  title,
  spoken,
  children,
}: SheetProps & { onGone: () => void }): ReactNode {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  useReadAloud(spoken, open);

  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!open) return modal.current?.dismiss();
    // A sheet rises only for its own fields, so it would open behind a keyboard that is already up.
    Keyboard.dismiss();
    modal.current?.present();
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => back.remove();
  }, [open]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onGone}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + space.md}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <Row gap="sm">
            <Text variant="title" role="heading" grow maxFontSizeMultiplier={1.1}>
              {title}
            </Text>
            {spoken ? <Speaker text={spoken} /> : null}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <InSheetContext value>{children}</InSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A question or a small form, above the keyboard. Its content is mounted anew each time it opens. */
export function Sheet(props: SheetProps): ReactNode {
  // Each opening has its own modal, so one that is still sliding away cannot close the next.
  const [{ open, opening }, setShown] = useState({ open: false, opening: 0 });
  const [gone, setGone] = useState(0);
  if (props.open !== open) setShown({ open: props.open, opening: props.open ? opening + 1 : opening });

  const swipedAway = open && gone === opening;
  const onSwipedAway = useEffectEvent(props.onClose);
  useEffect(() => {
    if (swipedAway) onSwipedAway();
  }, [swipedAway]);

  return gone !== opening && <ShownSheet key={opening} {...props} onGone={() => setGone(opening)} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onDark,
  },
  content: { paddingHorizontal: space.gutter },
});
