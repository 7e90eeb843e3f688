import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// State changes arrive from real HTTP responses at any moment, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
