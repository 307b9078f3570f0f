import type { FC } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import ProgressBar from '@Components/basics/ProgressBar';
import { HINDRANCES, SYNC } from '@Constants/strings/sync';
import { attemptToConnect } from '@Services/sync/attemptToConnect';
import type { CloudStatus, SyncControls } from '@Types/cloud';

import StatusCard from './StatusCard';

interface CloudCardProps {
  status: CloudStatus;
  controls: SyncControls;
}

const CloudCard: FC<CloudCardProps> = ({ status, controls }) => {
  const { cloud, hindrance, waiting, progress, awaitedFiles, skippedRecords, needsUpdate } = status;
  const remarks = [
    hindrance && HINDRANCES[hindrance].reason,
    awaitedFiles > 0 && !hindrance && SYNC.awaitingLine,
    needsUpdate && SYNC.needsUpdateLine,
    skippedRecords > 0 && SYNC.skipped(skippedRecords),
  ].filter((remark) => typeof remark === 'string');
  // A hindered cloud may hold changes that have left the queue but not the device.
  const caption =
    hindrance && waiting === 0
      ? cloud.wording.name
      : `${cloud.wording.name} · ${SYNC.waiting(waiting)}`;

  return (
    <StatusCard cloudId={cloud.id} caption={caption}>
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
  );
};

export default CloudCard;
