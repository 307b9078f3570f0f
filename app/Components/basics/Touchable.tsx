import type { FC, KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { FIXED_COLORS } from '@Constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

type PressState = PressableStateCallbackType & { hovered?: boolean };

/** Every control is one of these, so all answer a press, a hover and the keyboard alike. */
const Touchable: FC<TouchableProps> = ({ role = 'button', style, onPress, ...props }) => {
  // In a browser only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && { onKeyDown })}
      {...props}
      style={({ pressed, hovered }: PressState) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  hovered: { boxShadow: FIXED_COLORS.hover },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
