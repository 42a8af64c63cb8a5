/* eslint-env jest */
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React's development build captures a stack for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
