import type { FC } from 'react';

/** Phones get updates from their store, and have no shortcuts. */
const DeskSupport: FC = () => null;

export default DeskSupport;
