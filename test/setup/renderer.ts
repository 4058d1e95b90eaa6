import { ScrollView } from 'react-native';

beforeEach(() => {
  // Lists render on their own real timers, which can fire between two act() scopes.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The preset's ScrollView has no native tag, and Reanimated needs one to observe its offset.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});
