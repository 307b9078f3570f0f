import { createContext, type FC, type ReactNode, useContext } from 'react';

import type { Planner } from '@Store/planner';

const PlannerContext = createContext<Planner | null>(null);

interface PlannerProviderProps {
  planner: Planner;
  children: ReactNode;
}

export const PlannerProvider: FC<PlannerProviderProps> = ({ planner, children }) => (
  <PlannerContext value={planner}>{children}</PlannerContext>
);

export const usePlanner = (): Planner => {
  const planner = useContext(PlannerContext);
  if (!planner) throw new Error('usePlanner needs a PlannerProvider above it');
  return planner;
};
