import type { FC } from 'react';

import Paragraphs from '@Components/basics/Paragraphs';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { PRIVACY_STATEMENT } from '@Constants/strings/settings';

const Privacy: FC = () => (
  <StackScreen title={SCREEN_NAMES.privacy}>
    <Paragraphs paragraphs={PRIVACY_STATEMENT} />
  </StackScreen>
);

export default Privacy;
