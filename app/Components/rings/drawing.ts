export { Path, Rect, Svg, Text } from 'react-native-svg';
