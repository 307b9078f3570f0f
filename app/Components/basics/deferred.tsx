import type { ComponentType, FC } from 'react';
import { useEffect, useState } from 'react';

export type Deferred<Props> = FC<Props> & { preload(): Promise<unknown> };

/**
 * A component whose code is fetched when it is first wanted. React's own `lazy` would hold it back
 * for 300 ms after showing a fallback.
 */
export const deferred = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Meanwhile: ComponentType<NoInfer<Props>> = () => null,
): Deferred<Props> => {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= (await load()).default);

  const DeferredComponent: FC<Props> = (props) => {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (component) => setLoaded(() => component),
        // Thrown from a state update, the failure reaches the error boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, [Loaded]);
    return Loaded ? <Loaded {...props} /> : <Meanwhile {...props} />;
  };
  return Object.assign(DeferredComponent, { preload });
};
