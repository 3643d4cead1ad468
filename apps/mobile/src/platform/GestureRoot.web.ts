// A browser's gestures need no root, so their library can load with the screens that use it.
export { View as GestureRoot } from 'react-native';
