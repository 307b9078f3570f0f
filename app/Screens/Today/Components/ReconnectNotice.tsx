import type { FC } from 'react';

import Button from '@Components/basics/Button';
import Card from '@Components/basics/Card';
import Fact from '@Components/basics/Fact';
import { SYNC } from '@Constants/strings/sync';
import { usePlannerState } from '@Hooks/usePlannerState';
import { attemptToConnect } from '@Services/sync/attemptToConnect';

import { useTodayStyles } from '../styles';

/** A browser renews a lapsed token or folder permission only on a click. */
const ReconnectNotice: FC = () => {
  const styles = useTodayStyles();
  const controls = usePlannerState((state) => state.syncControls);
  const cloud = usePlannerState(
    (state) => state.clouds.find(({ hindrance }) => hindrance === 'needsClick')?.cloud,
  );
  if (!cloud || !controls) return null;
  return (
    <Card style={styles.reconnect}>
      <Fact icon="cloud-offline-outline" text={SYNC.paused(cloud.wording.name)} />
      <Button
        kind="link"
        label={SYNC.reconnect}
        onPress={() => attemptToConnect(() => controls.reconnect(cloud))}
      />
    </Card>
  );
};

export default ReconnectNotice;
