import { StyleSheet } from 'react-native';

import type { Theme } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { memoizeByObject } from '@Utils/memoize';

/** Makes a hook for a style sheet that is built once per theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheetFor = memoizeByObject((theme: Theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
};
