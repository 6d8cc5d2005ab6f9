import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MOTION = { duration: 160 };

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onLayout: (event: LayoutChangeEvent) => void;
  zoomBy: (factor: number) => void;
  turn: () => void;
}

/** Keeps an offset from pulling the picture's edge into its frame. */
function withinFrame(offset: number, side: number, scale: number): number {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** Pinch, drag and double tap, with the same moves for buttons. */
export function useZoom(): Zoom {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const quarterTurns = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(withinFrame(x.get() + changeX, frame.get().width, scale.get()));
    y.set(withinFrame(y.get() + changeY, frame.get().height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, MOTION));
    });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { width, height } = frame.get();
    const sideways = quarterTurns.get() % 2 === 1;
    return {
      width: sideways ? height : width,
      height: sideways ? width : height,
      transform: [
        { translateX: withinFrame(x.get(), width, scale.get()) },
        { translateY: withinFrame(y.get(), height, scale.get()) },
        { scale: scale.get() },
        { rotate: `${quarterTurns.get() * 90}deg` },
      ],
    };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style,
    onLayout: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
    zoomBy: (factor) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE), MOTION)),
    turn: () => quarterTurns.set(quarterTurns.get() + 1),
  };
}
