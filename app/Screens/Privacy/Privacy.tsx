import type { FC } from 'react';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { PRIVACY_STATEMENT } from '@Constants/strings/settings';

const Privacy: FC = () => (
  <StackScreen title={SCREEN_NAMES.privacy}>
    {PRIVACY_STATEMENT.map(({ heading, body }) => (
      <Card key={heading}>
        <AppText variant="strong" headingLevel={2}>
          {heading}
        </AppText>
        <AppText variant="label" quiet>
          {body}
        </AppText>
      </Card>
    ))}
  </StackScreen>
);

export default Privacy;
