import { type KeyboardEvent, memo } from 'react';
import { Platform } from 'react-native';

import AppText from '@Components/basics/AppText';
import Icon from '@Components/basics/Icon';
import Touchable from '@Components/basics/Touchable';
import { crampedText } from '@Components/basics/typography';
import { type SIDEBAR_PAGES, TABS } from '@Constants/destinations';
import { FIXED_COLORS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';

import { goToPage, goToTab } from '../moves';
import { useRouteStyles } from '../styles';

type Place = (typeof TABS | typeof SIDEBAR_PAGES)[number];

const isTab = (place: Place): place is (typeof TABS)[number] => TABS.some((tab) => tab === place);

interface DestinationProps {
  place: Place;
  isCurrent: boolean;
  /** In the bottom bar rather than the sidebar. */
  inBar?: boolean;
}

const Destination = memo(function Destination({ place, isCurrent, inBar }: DestinationProps) {
  const { icon, label } = place;
  const styles = useRouteStyles();
  const { text } = useTheme();
  const restingColor = inBar ? FIXED_COLORS.tabQuiet : text;
  const color = isCurrent ? FIXED_COLORS.onFill : restingColor;
  const onPress = (): void => (isTab(place) ? goToTab(place.name) : goToPage(place.name));
  // React Native Web leaves Enter on a link to the browser, which answers it only on an anchor.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Touchable
      {...(Platform.OS === 'web'
        ? { role: 'link', 'aria-current': isCurrent && 'page', onKeyDown }
        : { role: 'tab', 'aria-selected': isCurrent })}
      onPress={onPress}
      style={inBar ? styles.barItem : [styles.sidebarItem, isCurrent && styles.currentSidebarItem]}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size={inBar ? 23 : 20} color={color} />
      <AppText {...(inBar && crampedText(12))} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});

export default Destination;
