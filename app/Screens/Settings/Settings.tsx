import type { FC, ReactNode } from 'react';

import ListRow from '@Components/basics/ListRow';
import Notice from '@Components/basics/Notice';
import Section from '@Components/basics/Section';
import StackScreen from '@Components/layout/StackScreen';
import { PLANNING_PAGES } from '@Constants/destinations';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { SETTINGS } from '@Constants/strings/settings';
import { usePlannerState } from '@Hooks/usePlannerState';
import type { ScreenProps } from '@Types/navigation';

import NotificationsRow from './Components/NotificationsRow';
import PreferenceRows from './Components/PreferenceRows';
import SaveBackupRow from './Components/SaveBackupRow';
import StorageNotice from './Components/StorageNotice';
import SyncRow from './Components/SyncRow';
import WidgetRow from './Components/WidgetRow';

const RECORD_PAGES = [
  { name: 'Restore', icon: 'push', label: SCREEN_NAMES.restore },
  { name: 'Export', icon: 'grid', label: SCREEN_NAMES.export },
  { name: 'Import', icon: 'enter', label: SCREEN_NAMES.import },
  { name: 'RecentlyDeleted', icon: 'trash', label: SCREEN_NAMES.recentlyDeleted },
  { name: 'Privacy', icon: 'shield-checkmark', label: SCREEN_NAMES.privacy },
] as const;

type Page = (typeof PLANNING_PAGES | typeof RECORD_PAGES)[number];

const Settings: FC<ScreenProps<'Settings'>> = ({ navigation }) => {
  const setAside = usePlannerState((state) => state.setAside);
  const renderPage = ({ name, icon, label }: Page): ReactNode => (
    <ListRow
      key={name}
      icon={`${icon}-outline`}
      title={label}
      subtitle={SETTINGS.pageLines[name]}
      onPress={() => navigation.navigate(name)}
    />
  );
  return (
    <StackScreen title={SCREEN_NAMES.settings}>
      {setAside > 0 && <Notice isProblem message={SETTINGS.setAside(setAside)} />}
      <SyncRow />
      <StorageNotice />
      <Section title={SETTINGS.planning}>{PLANNING_PAGES.map(renderPage)}</Section>
      <Section title={SETTINGS.preferences}>
        <PreferenceRows />
        <NotificationsRow />
        <WidgetRow />
      </Section>
      <Section title={SETTINGS.records}>
        <SaveBackupRow />
        {RECORD_PAGES.map(renderPage)}
      </Section>
    </StackScreen>
  );
};

export default Settings;
