import { Platform } from 'react-native';

// Native adapters crash when imported in a browser, so only one side is ever evaluated.
if (Platform.OS === 'web') require('./in-browser');
else require('./on-phone');
