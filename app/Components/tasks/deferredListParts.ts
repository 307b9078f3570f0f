import { create } from 'zustand';

import { deferred, partsOf } from '../basics/deferred';
import type * as ListParts from './listParts';

type Parts = typeof ListParts;

/** Empty until the parts arrive. They add to rows that are on show, and never wrap or remount them. */
export const useListParts = create<{ parts?: Parts }>(() => ({}));

export const listPart = partsOf(async () => {
  const parts = await import('./listParts');
  useListParts.setState({ parts });
  return parts;
});

export const QuickAddLine = deferred(listPart('QuickAddLine'));
export const RowTools = deferred(listPart('RowTools'));
