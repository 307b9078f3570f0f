import type { FC } from 'react';

import { LONG_SESSION } from '@Constants/strings/sessions';

import AppText from '../basics/AppText';
import MenuItem from '../overlays/MenuItem';

interface LongSessionChoicesProps {
  question: string;
  onKeep(): void;
  onShorten(): void;
  onDiscard(): void;
}

const LongSessionChoices: FC<LongSessionChoicesProps> = ({
  question,
  onKeep,
  onShorten,
  onDiscard,
}) => (
  <>
    <AppText role="alert" quiet>
      {question}
    </AppText>
    <MenuItem icon="checkmark" title={LONG_SESSION.keep} onPress={onKeep} />
    <MenuItem icon="cut-outline" title={LONG_SESSION.shorten} onPress={onShorten} />
    <MenuItem isDanger icon="trash-outline" title={LONG_SESSION.discard} onPress={onDiscard} />
  </>
);

export default LongSessionChoices;
