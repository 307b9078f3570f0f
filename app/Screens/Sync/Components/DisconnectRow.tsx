import { type FC, useState } from 'react';

import Confirmation from '@Components/overlays/Confirmation';
import MenuItem from '@Components/overlays/MenuItem';
import { SYNC } from '@Constants/strings/sync';
import { attempt } from '@Services/feedback';
import type { Cloud, SyncControls } from '@Types/cloud';

interface DisconnectRowProps {
  cloud: Cloud;
  controls: SyncControls;
  isOnlyCloud: boolean;
}

const DisconnectRow: FC<DisconnectRowProps> = ({ cloud, controls, isOnlyCloud }) => {
  const [isAsking, setIsAsking] = useState(false);
  const disconnect = (): void => {
    setIsAsking(false);
    void attempt(() => controls.disconnect(cloud));
  };

  return (
    <>
      <MenuItem
        isDanger
        icon="log-out-outline"
        title={isOnlyCloud ? SYNC.disconnect : SYNC.disconnectFrom(cloud.wording.name)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirmation
          title={SYNC.disconnectQuestion(cloud.wording.name)}
          body={SYNC.disconnectBody}
          confirmLabel={SYNC.disconnect}
          onConfirm={disconnect}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DisconnectRow;
