import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    SignIn: undefined;
    Code: { identifier: string };
    Welcome: undefined;
  }
}

export const authScreens = {
  SignIn: { for: ['visitor'], load: () => require('../../screens/auth/SignInScreen').SignInScreen },
  Code: { for: ['visitor'], load: () => require('../../screens/auth/CodeScreen').CodeScreen },
  Welcome: { for: ['newcomer'], load: () => require('../../screens/auth/WelcomeScreen').WelcomeScreen },
} satisfies ScreenTable;
