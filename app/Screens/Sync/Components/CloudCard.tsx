import { type FC, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import ProgressBar from '@Components/basics/ProgressBar';
import Confirmation from '@Components/overlays/Confirmation';
import MenuItem from '@Components/overlays/MenuItem';
import { HINDRANCES, SYNC } from '@Constants/strings/sync';
import { attemptToConnect } from '@Services/attemptToConnect';
import { attempt } from '@Services/feedback';
import type { CloudStatus, SyncControls } from '@Types/cloud';

import StatusCard from './StatusCard';

interface CloudCardProps {
  status: CloudStatus;
  controls: SyncControls;
}

const CloudCard: FC<CloudCardProps> = ({ status, controls }) => {
  const { cloud, hindrance, waiting, progress, skippedRecords, needsUpdate } = status;
  const [isAsking, setIsAsking] = useState(false);
  const remarks = [
    hindrance && HINDRANCES[hindrance].reason,
    needsUpdate && SYNC.needsUpdateLine,
    skippedRecords > 0 && SYNC.skipped(skippedRecords),
  ].filter((remark) => typeof remark === 'string');

  const disconnect = (): void => {
    setIsAsking(false);
    void attempt(() => controls.disconnect(cloud));
  };

  return (
    <>
      <StatusCard cloudId={cloud.id} caption={`${cloud.wording.name} · ${SYNC.waiting(waiting)}`}>
        {remarks.map((remark) => (
          <AppText key={remark} variant="label">
            {remark}
          </AppText>
        ))}
        {progress && (
          <ProgressBar label={SYNC.progress(progress.done, progress.total)} {...progress} />
        )}
        {hindrance === 'strangerFolder' && (
          <Button label={SYNC.merge} onPress={() => controls.agreeToMerge(cloud)} />
        )}
        {(hindrance === 'needsClick' || hindrance === 'signedOut') && (
          <Button
            label={SYNC.reconnect}
            onPress={() => attemptToConnect(() => controls.reconnect(cloud))}
          />
        )}
      </StatusCard>
      <MenuItem icon="sync-outline" title={SYNC.syncNow} onPress={controls.syncNow} />
      <MenuItem
        isDanger
        icon="log-out-outline"
        title={SYNC.disconnect}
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

export default CloudCard;
