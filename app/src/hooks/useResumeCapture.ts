import { useEffect } from 'react';
import { currentDraft } from '../context/prescription-draft';
import { useNavigator } from './navigation';

/** Android may kill the app while the camera is open. The next launch goes back to that photo. */
export function useResumeCapture(): void {
  const navigator = useNavigator();
  useEffect(() => {
    if (currentDraft().picking !== undefined) navigator.navigate('Capture');
  }, [navigator]);
}
