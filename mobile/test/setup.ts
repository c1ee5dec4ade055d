import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
// React Native's preset makes this a `jest.fn`, which would record React's calls for every fiber.
performance.now = Date.now;
configure({ asyncUtilTimeout: 15_000 });
// ReducedMotionConfig logs a warning at each launch.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// A native build embeds the app config, from which expo-linking reads the URL scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'weektide' }, executionEnvironment: 'standalone' },
}));

// React logs this when a real timer, such as the toast's, fires between two steps on a slow machine.
const TIMING_WARNING = 'not wrapped in act(';
const consoleMessages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...parameters) => void consoleMessages.push(format(...parameters));
}

// A test that expects a message replaces the console method with `jest.spyOn`.
afterEach(() => {
  const messages = consoleMessages.splice(0).filter((message) => !message.includes(TIMING_WARNING));
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
