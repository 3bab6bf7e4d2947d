jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

const { configure } = require('expo-router/testing-library');

// With a cold cache, Jest transforms a screen's libraries while a test waits for that screen.
configure({ asyncUtilTimeout: 90_000 });

// The factories of @airfield/testing call the global fetch.
globalThis.fetch = globalThis.nodeGlobals.fetch;

// Responses from a real server arrive at any time, so renders cannot all be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
