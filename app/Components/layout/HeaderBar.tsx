import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@Constants/theme';

import AppText from '../basics/AppText';
import { crampedText } from '../basics/typography';
import { useColumn } from './useColumn';

const TITLE_TEXT = crampedText(24);

interface HeaderBarProps {
  title: string;
  color?: string;
  /** How many buttons wide each side is, which keeps the title centred. */
  sideButtons: number;
  left: ReactNode;
  right: ReactNode;
}

const HeaderBar: FC<HeaderBarProps> = ({ title, color, sideButtons, left, right }) => {
  const side = [styles.side, { minWidth: sideButtons * SIZE.target }];
  return (
    <View style={[useColumn(), styles.bar]}>
      <View style={side}>{left}</View>
      <AppText
        {...TITLE_TEXT}
        headingLevel={1}
        centered
        color={color}
        style={[TITLE_TEXT.style, styles.title]}
      >
        {title}
      </AppText>
      <View style={[side, styles.right]}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingVertical: 4 },
  side: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -5 },
  right: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingHorizontal: 6 },
});

export default HeaderBar;
