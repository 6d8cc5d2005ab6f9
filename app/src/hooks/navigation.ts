import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each screen's parameters. The tables in `navigation/screens` add theirs. */
export interface ScreenParams {
  Tabs: { screen: keyof ScreenParams } | undefined;
}

export type ScreenName = keyof ScreenParams;
export type ParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ParamList, Name>;
export type Navigator = NativeStackNavigationProp<ParamList>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}
