import { memo, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import Icon from '@Components/basics/Icon';
import IconButton from '@Components/basics/IconButton';
import { LAYOUT } from '@Components/basics/layoutStyles';
import BareInput from '@Components/forms/BareInput';
import { MAX_LENGTH } from '@Constants/limits';
import { COMMON, SCREEN_NAMES } from '@Constants/strings/common';
import { SEARCH } from '@Constants/strings/search';
import { useTheme } from '@Contexts/ThemeProvider';

import { useSearchStyles } from '../styles';

interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
}

const SearchField = memo(function SearchField({ text, onChange }: SearchFieldProps) {
  const styles = useSearchStyles();
  const { quiet } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={[LAYOUT.row, styles.field, isFocused && styles.focused]}>
      <Icon name="search" color={quiet} />
      <BareInput
        ref={input}
        autoFocus
        role="searchbox"
        aria-label={SEARCH.field}
        placeholder={SEARCH.field}
        value={text}
        maxLength={MAX_LENGTH.memo}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onEscape={text ? clear : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color={quiet}
          label={COMMON.clear(SCREEN_NAMES.search)}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
});

export default SearchField;
