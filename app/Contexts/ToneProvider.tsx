import { createContext, type FC, type ReactNode, useContext } from 'react';

import type { Tone } from '@Constants/theme';
import type { GoalColor } from '@Types/entities';

import { useTheme } from './ThemeProvider';

const ToneContext = createContext<GoalColor | undefined>(undefined);

interface ToneProviderProps {
  color: GoalColor | undefined;
  children: ReactNode;
}

/** Gives the controls below a goal's colour in place of the accent. */
export const ToneProvider: FC<ToneProviderProps> = ({ color, children }) => (
  <ToneContext value={color}>{children}</ToneContext>
);

export const useTone = (): Tone => {
  const theme = useTheme();
  const color = useContext(ToneContext);
  return color ? theme.goals[color] : theme.accent;
};
