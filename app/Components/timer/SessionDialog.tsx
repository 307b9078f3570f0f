import { type FC, useState } from 'react';
import { View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { LONG_SESSION, SESSIONS } from '@Constants/strings/sessions';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useBusy } from '@Hooks/useBusy';
import { isLong } from '@Rules/timer';
import { attempt } from '@Services/feedback';
import { addSession, deleteSession, editSession } from '@Store/actions/timer';
import type { Task, TimerSession } from '@Types/entities';
import { durationName } from '@Utils/durationNames';

import Button from '../basics/Button';
import { LAYOUT } from '../basics/layoutStyles';
import Notice from '../basics/Notice';
import DeleteButton from '../forms/DeleteButton';
import Dialog from '../overlays/Dialog';
import LengthFields from './LengthFields';
import LongSessionChoices from './LongSessionChoices';
import SessionStartFields from './SessionStartFields';
import { useSessionForm } from './useSessionForm';

interface SessionDialogProps {
  task: Task;
  /** Left out to add one by hand. */
  session?: TimerSession;
  onClose(): void;
}

const SessionDialog: FC<SessionDialogProps> = ({ task, session, onClose }) => {
  const planner = usePlanner();
  const { form, opened, entered, followLength } = useSessionForm(task, session);
  const { control, handleSubmit } = form;
  const [step, setStep] = useState<'entering' | 'asking' | 'shortening' | 'failed'>('entering');
  const [isSaving, run] = useBusy();

  const write = (): Promise<void> =>
    session ? editSession(planner, session, entered()) : addSession(planner, task, entered());
  const save = (): Promise<void> =>
    run(async () => ((await attempt(write)) ? onClose() : setStep('failed')));

  const submit = handleSubmit(async () => {
    const { seconds } = entered();
    if (isLong(seconds) && seconds !== opened.seconds) setStep('asking');
    else await save();
  });

  if (step === 'asking') {
    return (
      <Dialog title={LONG_SESSION.title} onClose={() => setStep('entering')}>
        <LongSessionChoices
          question={LONG_SESSION.entered(durationName(entered().seconds))}
          onKeep={save}
          onShorten={() => setStep('shortening')}
          onDiscard={onClose}
        />
      </Dialog>
    );
  }

  return (
    <Dialog title={session ? SESSIONS.editSession : SESSIONS.newSession} onClose={onClose}>
      <SessionStartFields control={control} opened={opened} />
      <LengthFields
        control={control}
        autoFocus={step === 'shortening'}
        onChange={followLength}
        onSubmit={submit}
      />
      {step === 'failed' && <Notice isProblem message={COMMON.notSaved} />}
      <View style={LAYOUT.wrap}>
        {session && (
          <DeleteButton
            message={SESSIONS.deleted}
            remove={() => deleteSession(planner, session)}
            onDeleted={onClose}
          />
        )}
        <Button grow label={COMMON.save} isBusy={isSaving} onPress={submit} />
      </View>
    </Dialog>
  );
};

export default SessionDialog;
