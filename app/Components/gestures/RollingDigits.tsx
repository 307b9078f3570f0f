import type { FC } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

const ROLL = { duration: 280 };
const UNSCALED = { allowFontScaling: false };

export interface RollingDigitsProps {
  digits: string;
  /** Read only when a digit changes, so give the component a new key along with a new style. */
  style: StyleProp<TextStyle>;
}

/** Each wheel holds all ten numerals, so hide this from screen readers and label its parent. */
const RollingDigits: FC<RollingDigitsProps> = ({ digits, style }) => (
  <AnimatedRollingNumber
    value={Number(digits)}
    formattedText={digits}
    textStyle={style}
    numberTextProps={UNSCALED}
    spinningAnimationConfig={ROLL}
  />
);

export default RollingDigits;
