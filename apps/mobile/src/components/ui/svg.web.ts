// A browser draws these itself, and need not load react-native-svg.
export const Svg = 'svg';
export const Path = 'path';
