import { createContext, useContext } from 'react';

/** How the screen is shown. On a narrow window every screen is a `page`. */
export type Frame = 'page' | 'pane' | 'dialog';

export const FrameContext = createContext<Frame>('page');

export const useFrame = (): Frame => useContext(FrameContext);

/** True while a detail pane stands where the page's own side column would. */
export const PaneOpenContext = createContext(false);

export const useIsPaneOpen = (): boolean => useContext(PaneOpenContext);
