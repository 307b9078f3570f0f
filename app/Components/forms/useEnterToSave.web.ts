import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isOverlayOpen } from '../overlays/Overlay';

const HAS_ITS_OWN_ENTER = 'button, textarea, [role=radio][aria-checked=false]';

/** Enter saves the editor in front. Where Enter means something else, Ctrl or Cmd with it does. */
export const useEnterToSave = (save: () => void): void => {
  const navigation = useNavigation();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // Safari ends a composition before it reports the key, which then has only this code to show it.
    const isComposing = event.isComposing || event.keyCode === 229;
    if (event.key !== 'Enter' || event.repeat || isComposing) return;
    if (!navigation.isFocused() || isOverlayOpen()) return;
    if ((event.target as Element).matches(HAS_ITS_OWN_ENTER) && !event.ctrlKey && !event.metaKey)
      return;
    event.preventDefault();
    event.stopPropagation();
    save();
  });
  useEffect(() => {
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, []);
};
