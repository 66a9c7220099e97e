import '@shopify/flash-list/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock claims version 1000, which sends React Navigation down a deprecated path.
Object.assign(Platform.constants, { reactNativeVersion: ReactNativeVersion });

failOnConsole();
setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The query cache's five-minute clean-up timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

// The app talks to a live API, so it updates when answers arrive and tests wait as a person does.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
