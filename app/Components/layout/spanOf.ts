import type { View } from 'react-native';

import type { Span } from '@Contexts/ScrollerContext';

/** Never settles for a view that is gone. */
export const spanOf = (view: Pick<View, 'measureInWindow'> | null | undefined): Promise<Span> =>
  new Promise((resolve) =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
