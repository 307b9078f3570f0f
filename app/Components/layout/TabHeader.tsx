import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { SCREEN_NAMES } from '@Constants/strings/common';

import IconButton from '../basics/IconButton';
import HeaderBar from './HeaderBar';
import ThemeSwitch from './ThemeSwitch';

const TabHeader = memo(function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <HeaderBar
      title={title}
      sideButtons={2}
      left={
        <>
          <IconButton
            boxed
            icon="settings-outline"
            label={SCREEN_NAMES.settings}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            boxed
            icon="search"
            label={SCREEN_NAMES.search}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
      right={<ThemeSwitch />}
    />
  );
});

export default TabHeader;
