import { create } from 'zustand';

import { deferred } from '../basics/deferred';
import type * as ListParts from './listParts';

type Parts = typeof ListParts;

/** Empty until the parts arrive. They add to rows that are on show, and never wrap or remount them. */
export const useListParts = create<{ parts?: Parts }>(() => ({}));

export const listPart =
  <Name extends keyof Parts>(name: Name) =>
  async (): Promise<{ default: Parts[Name] }> => {
    const parts = await import('./listParts');
    useListParts.setState({ parts });
    return { default: parts[name] };
  };

export const QuickAddLine = deferred(listPart('QuickAddLine'));
export const RowTools = deferred(listPart('RowTools'));
