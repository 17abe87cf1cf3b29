// Android draws a Modal in a window of its own, whose gestures need their own root.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
