import type { ComponentType, FC } from 'react';
import { memo, useEffect, useState } from 'react';

import { TROUBLE } from '@Constants/strings/trouble';
import { showToast } from '@Services/feedback';
import { keepTrying } from '@Utils/keepTrying';

import { betweenTaps } from './betweenTaps';

export type Deferred<Props> = FC<Props> & { preload(): Promise<unknown> };

const Apology: FC = () => {
  useEffect(() => showToast({ message: TROUBLE.notLoaded.title, isProblem: true }), []);
  return null;
};

/**
 * A component whose code is fetched when it is first wanted. React's own `lazy` would hold it back
 * for 300 ms after showing a fallback. `Instead` shows for as long as the code can't be fetched.
 */
export const deferred = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Meanwhile?: ComponentType<NoInfer<Props>>,
  Instead: ComponentType<NoInfer<Props>> = Meanwhile ?? Apology,
): Deferred<Props> => {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= (await load()).default);

  const DeferredComponent: FC<Props> = (props) => {
    const [Loaded, setLoaded] = useState(() => loaded);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (Loaded) return undefined;
      return keepTrying(
        // What `Meanwhile` shows is mounted anew, which would swallow a tap that is under way on it.
        () => (Meanwhile ? betweenTaps(preload()) : preload()),
        (component) => setLoaded(() => component),
        () => setHasFailed(true),
      );
    }, [Loaded]);
    const Shown = Loaded ?? (hasFailed ? Instead : Meanwhile);
    return Shown && <Shown {...props} />;
  };
  return Object.assign(memo(DeferredComponent), { preload });
};

/** For a chunk that holds several components: gives what `deferred` loads, by the export's name. */
export const partsOf =
  <Parts,>(loadChunk: () => Promise<Parts>) =>
  <Name extends keyof Parts>(name: Name) =>
  async (): Promise<{ default: Parts[Name] }> => ({ default: (await loadChunk())[name] });
