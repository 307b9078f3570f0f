import type { FC } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@Components/basics/AppText';
import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import ListRow from '@Components/basics/ListRow';
import Section from '@Components/basics/Section';
import type { Reminder } from '@Types/notifier';
import { spellWallTime, wallTimeAt } from '@Utils/wallClock';

import { devDevice } from '../device';

const PERMISSIONS = [
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
  ['undecided', 'Not asked'],
] as const;

const LISTED = 5;

const timeOf = ({ at }: Reminder): string => spellWallTime(wallTimeAt(at));

const NotifierSection: FC = () => {
  const { notifier } = devDevice;
  const { permission, scheduled, rung } = useStore(notifier.store);
  return (
    <Section title={`Notifications: ${scheduled.length} scheduled`}>
      <View role="radiogroup" aria-label="Notification permission" style={LAYOUT.wrap}>
        {PERMISSIONS.map(([choice, label]) => (
          <Chip
            key={choice}
            label={label}
            chosen={choice === permission}
            onPress={() => notifier.setPermission(choice)}
          />
        ))}
      </View>
      {scheduled.slice(0, LISTED).map((reminder) => (
        <AppText key={reminder.taskId} variant="caption" quiet>
          {timeOf(reminder)} {reminder.title}
        </AppText>
      ))}
      {scheduled.length > LISTED && (
        <AppText variant="caption" quiet>
          and {scheduled.length - LISTED} later
        </AppText>
      )}
      {rung.slice(-LISTED).map((reminder, index) => (
        <ListRow
          key={index}
          icon="notifications"
          title={reminder.title}
          subtitle={`Rang ${timeOf(reminder)}`}
          onPress={() => notifier.tap(reminder.taskId)}
        />
      ))}
    </Section>
  );
};

export default NotifierSection;
