import type { FC, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { themedStyles } from '@Hooks/themedStyles';

import { TYPE } from '../basics/typography';

interface BareInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  /** Takes the place of what Escape would do to the screen. */
  onEscape?(): void;
}

/** One line of input with no box or label, for a row that draws its own and shows the focus. */
const BareInput: FC<BareInputProps> = ({ onEscape, ...props }) => {
  const theme = useTheme();
  return (
    <TextInput
      autoComplete="off"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={theme.quiet}
      cursorColor={useTone().ring}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      onKeyPress={(event) => {
        const { nativeEvent } = event;
        const isComposing = 'isComposing' in nativeEvent && nativeEvent.isComposing;
        if (nativeEvent.key !== 'Escape' || isComposing || !onEscape) return;
        event.preventDefault();
        onEscape();
      }}
      {...props}
      style={[TYPE.body, useStyles().input]}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: 2,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default BareInput;
