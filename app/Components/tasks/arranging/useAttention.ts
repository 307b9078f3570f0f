import { useState } from 'react';
import { Platform, type PointerEvent, type ViewProps } from 'react-native';

interface Attention {
  /** The mouse or the keyboard is on the view now. A finger does not count. */
  isAttended: boolean;
  /** It has had the mouse or the focus at some time. */
  wasReached: boolean;
  props: ViewProps;
}

export const useAttention = (): Attention => {
  const [isHovered, setIsHovered] = useState<boolean>();
  const [isFocused, setIsFocused] = useState<boolean>();
  const [isByPointer, setIsByPointer] = useState(false);
  const props = {
    onPointerEnter: ({ nativeEvent }: PointerEvent) =>
      setIsHovered(nativeEvent.pointerType === 'mouse' || undefined),
    onPointerLeave: () => setIsHovered((was) => was && false),
    onPointerDown: () => setIsByPointer(true),
    onKeyUp: () => setIsByPointer(false),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return {
    isAttended: Boolean(isHovered || (isFocused && !isByPointer)),
    wasReached: isHovered !== undefined || (isFocused !== undefined && !isByPointer),
    props: Platform.OS === 'web' ? props : {},
  };
};
