import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import type { WidgetSize } from '@Types/widget';

import { typeStyle } from '../basics/typography';

interface Measures {
  row: number;
  /** The column that holds the checkboxes and the day's ring. */
  lead: number;
  box: number;
  text: number;
  heading: number;
}

type WidgetStyles = Record<'widget' | 'header' | 'row' | 'lead' | 'box', ViewStyle> &
  Record<'heading' | 'dDay' | 'title' | 'small', TextStyle>;

const stylesOf = ({ row, lead, box, text, heading }: Measures): WidgetStyles =>
  StyleSheet.create({
    widget: { flex: 1, paddingVertical: 6 },
    header: { minHeight: row, paddingHorizontal: (lead - box) / 2 },
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: (lead - box) / 2 },
    lead: { width: lead, height: row, borderRadius: RADIUS.field },
    box: { width: box, height: box, borderRadius: box * 0.3, borderWidth: 2 },
    heading: typeStyle(heading, 'bold'),
    dDay: { ...typeStyle(text - 0.5, 'bold'), flexGrow: 1, flexShrink: 1, textAlign: 'right' },
    title: { ...typeStyle(text), flex: 1 },
    small: typeStyle(text - 1.5),
  });

const ON_HOME_SCREEN = {
  styles: stylesOf({ row: 24, lead: 38, box: 16, text: 13.5, heading: 15 }),
  ring: 14,
  noteRing: 36,
};

export const WIDGET_LOOKS: Record<WidgetSize, typeof ON_HOME_SCREEN> = {
  small: ON_HOME_SCREEN,
  medium: ON_HOME_SCREEN,
  window: {
    styles: stylesOf({ row: SIZE.target, lead: 52, box: 24, text: 16.5, heading: 20 }),
    ring: 22,
    noteRing: 84,
  },
};
