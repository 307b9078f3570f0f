import { type FC, useEffect } from 'react';

import AppText from '@Components/basics/AppText';
import ListRow from '@Components/basics/ListRow';
import Loading from '@Components/basics/Loading';
import Notice from '@Components/basics/Notice';
import StackScreen from '@Components/layout/StackScreen';
import MenuItem from '@Components/overlays/MenuItem';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { SYNC } from '@Constants/strings/sync';
import { usePlannerState } from '@Hooks/usePlannerState';
import { attemptToConnect } from '@Services/sync/attemptToConnect';

import CloudCard from './Components/CloudCard';
import DisconnectRow from './Components/DisconnectRow';
import StatusCard from './Components/StatusCard';

const Sync: FC = () => {
  const clouds = usePlannerState((state) => state.clouds);
  const controls = usePlannerState((state) => state.syncControls);
  const connected = clouds.filter((status) => status.connected);
  const others = clouds.filter((status) => !status.connected);
  useEffect(() => void controls?.recount(), [controls]);

  return (
    <StackScreen title={SCREEN_NAMES.sync}>
      {controls ? (
        <>
          {connected.length === 0 && <StatusCard caption={SYNC.offLine} />}
          {connected.map((status) => (
            <CloudCard key={status.cloud.id} status={status} controls={controls} />
          ))}
          {connected.length > 0 && (
            <MenuItem icon="sync-outline" title={SYNC.syncNow} onPress={controls.syncNow} />
          )}
          {connected.map(({ cloud }) => (
            <DisconnectRow
              key={cloud.id}
              cloud={cloud}
              controls={controls}
              isOnlyCloud={connected.length === 1}
            />
          ))}
          {others.map(({ cloud }) => (
            <ListRow
              key={cloud.id}
              icon="cloud-upload-outline"
              title={cloud.wording.connect}
              subtitle={cloud.wording.hint}
              onPress={() => attemptToConnect(() => controls.connect(cloud))}
            />
          ))}
          {clouds.length === 0 && <Notice message={SYNC.noClouds} />}
          <AppText variant="caption" quiet>
            {SYNC.intro}
          </AppText>
        </>
      ) : (
        <Loading />
      )}
    </StackScreen>
  );
};

export default Sync;
