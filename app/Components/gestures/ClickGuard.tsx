import type { FC, PropsWithChildren } from 'react';

/** On phones a gesture cancels the press beneath it by itself. */
const ClickGuard: FC<PropsWithChildren> = ({ children }) => children;

export default ClickGuard;
