import type { FC } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_TEXT_SCALE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import { TYPE } from './typography';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  quiet?: boolean;
  centered?: boolean;
  color?: string;
  headingLevel?: 1 | 2 | 3;
}

const AppText: FC<AppTextProps> = ({
  variant = 'body',
  quiet,
  centered,
  color,
  headingLevel,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        TYPE[variant],
        styles.plain,
        quiet && styles.quiet,
        centered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  // In a browser a long word would otherwise push its row wider instead of breaking.
  plain: { minWidth: 0, color: theme.text },
  quiet: { color: theme.quiet },
  centered: { textAlign: 'center' },
}));

export default AppText;
