import { useWindowDimensions } from 'react-native';

/** True when the phone's text is so large that words need the room of icons and neighbours. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.15;
