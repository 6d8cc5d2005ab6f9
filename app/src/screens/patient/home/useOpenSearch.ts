import { StackActions } from '@react-navigation/native';
import { useNavigator } from '../../../hooks/navigation';
import { useSearch } from '../../../services/search';

/** Opens the screen that a typed or spoken sentence asks for. */
export function useOpenSearch(): (sentence: string, onOpened?: () => void) => void {
  const navigator = useNavigator();
  const search = useSearch();
  return (sentence, onOpened) =>
    search.mutate(sentence, {
      onSuccess({ name, params }) {
        navigator.dispatch(StackActions.push(name, params));
        onOpened?.();
      },
    });
}
