import { useState } from 'react';

export const useScrollLock = (): [isDisabled: boolean, setLocked: (isLocked: boolean) => void] =>
  useState(false);
