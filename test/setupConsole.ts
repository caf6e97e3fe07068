import failOnConsole from 'jest-fail-on-console';

// A test that expects an error or a warning replaces that console method with a spy.
failOnConsole({
  // React Native logs this when @react-navigation/stack is imported.
  silenceMessage: (message) => message.startsWith('InteractionManager has been deprecated'),
});
