import { startApp } from '@furasira/app/src/start-app';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { browserDevice } from './browser';
import { holdClippedViewsStill } from './browser/clipped-views';
import { linkPageLanguage } from './browser/page-language';
import { prepareScanner } from './browser/scanner';
import { Workbench } from './panel/Workbench';

const WORKBENCH_FROM_WIDTH = 760;

// Browser tests share one build between many servers, and name theirs here.
const apiUrl = sessionStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

if (window.innerWidth >= WORKBENCH_FROM_WIDTH) {
  registerRootComponent(() => <Workbench apiUrl={apiUrl} />);
} else {
  enableScreens();
  holdClippedViewsStill();
  linkPageLanguage();
  prepareScanner(apiUrl);
  startApp(browserDevice, apiUrl);
}
