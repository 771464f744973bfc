import 'react-native-gesture-handler/jestSetup.js';
import { Text, TextInput, View } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
    ...require('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's components have these methods, but the preset's mocks do not.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 44, height: 44 });
Text.prototype.getBoundingClientRect = View.prototype.getBoundingClientRect;
TextInput.prototype.setSelection = () => {};

// The real vault and sync engine update the screens asynchronously, outside act().
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
