import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 660;

/** A small phone, or large text: docks and pictures give up room to the page. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
