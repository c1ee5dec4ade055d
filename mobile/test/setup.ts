import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
configure({ asyncUtilTimeout: 15_000 });

// A native build embeds the app config, from which expo-linking reads the URL scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'weektide' }, executionEnvironment: 'standalone' },
}));
