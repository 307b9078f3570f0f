import type { FC } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Section from '@Components/basics/Section';

import { setCloudSwitches, switchesOf, useCloudSwitches } from '../cloud/switches';
import { deviceName, FIRST_DEVICE } from '../identity';

const SWITCHES = [
  ['offline', 'Offline'],
  ['signedOut', 'Signed out'],
  ['slow', 'Slow'],
  ['failing', 'Failing'],
  ['refusing', 'Refusing'],
  ['full', 'Full'],
] as const;

const DEVICES = [...new Set([deviceName, FIRST_DEVICE, 'second'])];

const CloudSection: FC = () => {
  const state = useCloudSwitches();
  return DEVICES.map((device) => {
    const title = device === deviceName ? 'Cloud on this device' : `Cloud on the ${device} device`;
    const switches = switchesOf(device, state);
    return (
      <Section key={device} title={title}>
        <View role="group" aria-label={title} style={LAYOUT.wrap}>
          {SWITCHES.map(([name, label]) => (
            <Chip
              key={name}
              role="switch"
              label={label}
              chosen={switches[name]}
              onPress={() => setCloudSwitches(device, { [name]: !switches[name] })}
            />
          ))}
          {device !== deviceName && (
            <Chip
              label={`Open the ${device} device`}
              onPress={() => open(`/?device=${device}`, device, 'width=410,height=860')}
            />
          )}
        </View>
      </Section>
    );
  });
};

export default CloudSection;
