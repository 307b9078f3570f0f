import { type ReactNode, useState } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';

import { TYPE } from '../basics/typography';
import Field from './Field';
import { useFieldStyles } from './fieldStyles';

type TextFieldProps<Values extends FieldValues> = TextInputProps & { label: string } & Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  >;

const TextField = <Values extends FieldValues>({
  label,
  control,
  name,
  rules,
  ...input
}: TextFieldProps<Values>): ReactNode => {
  const styles = useFieldStyles();
  const theme = useTheme();
  const tone = useTone();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });

  // iOS scrolls only a one-line field clear of the keyboard.
  return (
    <Field label={label} error={error?.message} isKeptInView={isFocused && input.multiline}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="off"
        enterKeyHint={input.multiline ? undefined : 'done'}
        // Browsers ignore `submitBehavior`, and a refused entry should keep the focus.
        blurOnSubmit={false}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={theme.quiet}
        cursorColor={tone.ring}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        {...input}
        style={[
          TYPE.body,
          styles.box,
          styles.input,
          input.multiline && styles.lines,
          isFocused && { borderColor: tone.ring },
          error && styles.wrong,
        ]}
      />
    </Field>
  );
};

export default TextField;
