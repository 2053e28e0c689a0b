import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// The library's own test double supplies the insets and frame that the native view would measure.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
