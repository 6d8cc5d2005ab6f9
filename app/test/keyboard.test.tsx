import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Field, Sheet } from '../src/components';
import { DeviceContext } from '../src/device';
import { nativeDevice } from '../src/device/native';

const WINDOW = Dimensions.get('window').height;
const [TOP_INSET, CONTENT, HANDLE, KEYBOARD] = [12, 300, 25, 340];

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

function layOut(view, height: number) {
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

function ancestorsOf(view) {
  return view.parent
    ? [view.parent, ...ancestorsOf(view.parent)].filter(({ type }) => typeof type === 'string')
    : [];
}

test('on Android, where the window keeps its size, a sheet rises by the height of the keyboard', async () => {
  jest.useFakeTimers();
  render(
    <DeviceContext value={nativeDevice}>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <Sheet open title="Question" onClose={() => undefined}>
            <Field label="Lowest field" />
          </Sheet>
        </BottomSheetModalProvider>
      </GestureHandlerRootView>
    </DeviceContext>,
  );
  await settle();

  const field = screen.getByLabelText('Lowest field');
  const [container, handle] = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  layOut(container, WINDOW);
  layOut(handle, HANDLE);
  fireEvent(field, 'contentSizeChange', 390, CONTENT);
  await settle();

  const body = ancestorsOf(field).find(({ props }) => props.jestAnimatedStyle?.value.transform);
  const bottomEdge = () => TOP_INSET + getAnimatedStyle(body).transform[0].translateY + HANDLE + CONTENT;
  expect(bottomEdge()).toBe(WINDOW);

  fireEvent(field, 'focus', { nativeEvent: { target: 1 } });
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      duration: 0,
      easing: 'keyboard',
      endCoordinates: { height: KEYBOARD, screenY: WINDOW - KEYBOARD },
    }),
  );
  await settle();
  expect(bottomEdge()).toBe(WINDOW - KEYBOARD);
});
