import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { attempt } from '@Services/feedback';

import { useBusy } from './useBusy';
import { useGoBack } from './useGoBack';
import { useHoldOpen } from './useHoldOpen';

export interface EditorControls {
  isSaving: boolean;
  submit(): void;
  /** Leaves without asking, as after deleting what was being edited. */
  leave(): void;
  /** Set while the user is being asked whether to discard their changes. */
  discardQuestion: { discard(): void; keepEditing(): void } | null;
}

export interface Editor<Values extends FieldValues> extends EditorControls {
  form: UseFormReturn<Values>;
}

/**
 * A form that saves once and then closes, stays open with its text when saving fails, and asks
 * before changes are discarded. `save` also gets the values that the editor opened with.
 */
export const useEditor = <Values extends FieldValues>(
  initial: Values,
  save: (values: Values, opened: Values) => Promise<unknown>,
): Editor<Values> => {
  const [opened] = useState(initial);
  const form = useForm<Values>({ defaultValues: opened as DefaultValues<Values> });
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isSaving, run] = useBusy();
  const saved = useRef(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  const hasChanges = form.formState.isDirty && !isLeaving;
  useHoldOpen(hasChanges);
  usePreventRemove(hasChanges, ({ data }) => setHeldAction(data.action));

  // An effect, so that the guard above has been lifted by the time the screen is left.
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving, goBack]);

  const saveOnce = async (values: Values): Promise<void> => {
    saved.current ||= await attempt(() => save(values, opened));
    setIsLeaving(saved.current);
  };

  return {
    form,
    isSaving,
    submit: () => void run(form.handleSubmit(saveOnce)),
    leave: () => setIsLeaving(true),
    discardQuestion: heldAction && {
      discard: () => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      },
      keepEditing: () => setHeldAction(null),
    },
  };
};
