// The library calls these as plain functions and draws a bitmap: no hooks, fragments or null.
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  ListWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { COMMON } from '@Constants/strings/common';
import { WIDGET, WIDGET_NOTES } from '@Constants/strings/widget';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@Constants/theme';
import { TODAY_LINK, WIDGET_GRIDS } from '@Constants/widget';
import { type WidgetFace, widgetFace, type WidgetNote } from '@Rules/widgetFace';
import type { WidgetDay, WidgetTask } from '@Types/widget';
import { arcPath, circlePath } from '@Utils/ringGeometry';

export const CHECK_OFF = 'CHECK_OFF';

const OPENS_TODAY = { clickAction: 'OPEN_URI', clickActionData: { uri: TODAY_LINK } };

/** A widget can't grow with its text. */
const LARGEST_TEXT_SCALE = 1.15;
const MEDIUM_FROM = 250;
const [PADDING, HEADER, FOOTER, TALLEST_ROW] = [12, 22, 18, 48];

const ROW: FlexWidgetStyle = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };
const REST_OF_WIDTH: FlexWidgetStyle = { width: 0, flex: 1 };
const REST_OF_HEIGHT: FlexWidgetStyle = { width: 'match_parent', height: 0, flex: 1 };

const SIGNS: Record<WidgetNote, string> = {
  allDone: 'M8 12.5l2.7 2.7L16 9',
  nothingPlanned: 'M12 8v8M8 12h8',
  outOfDate: 'M8 12h8M12.5 8.5L16 12l-3.5 3.5',
};

const line = (text: string, fontSize: number, color: string, isBold = false): ReactElement => (
  <TextWidget
    text={text}
    maxLines={1}
    truncate="END"
    allowFontScaling={false}
    style={{
      fontSize: Math.round(fontSize * Math.min(PixelRatio.getFontScale(), LARGEST_TEXT_SCALE)),
      color: color as HexColor,
      fontFamily: isBold ? 'FamiljenGrotesk_600SemiBold' : 'FamiljenGrotesk_500Medium',
    }}
  />
);

const ring = (fraction: number, size: number, { accent }: Theme, sign = ''): ReactElement => {
  const shape = { x: 12, y: 12, radius: 10, stroke: 3.5 };
  const path = (outline: string, width: number, opacity = 1): string =>
    outline && `<path d="${outline}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
  const paths =
    path(circlePath(shape), shape.stroke, 0.22) +
    path(arcPath(fraction, shape), shape.stroke) +
    path(sign, 1.5);
  const pen = `fill="none" stroke="${accent.ring}" stroke-linecap="round" stroke-linejoin="round"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${pen}>${paths}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
};

const header = ({ name }: WidgetDay, { dDay }: WidgetFace, theme: Theme): ReactElement => (
  <FlexWidget style={{ ...ROW, height: HEADER, paddingHorizontal: PADDING }}>
    {line(name, 15, theme.text, true)}
    {dDay && (
      <FlexWidget style={{ ...REST_OF_WIDTH, alignItems: 'flex-end', paddingLeft: 8 }}>
        {line(dDay, 13, theme.accent.text, true)}
      </FlexWidget>
    )}
  </FlexWidget>
);

const taskRow = (task: WidgetTask, height: number, theme: Theme): ReactElement => (
  <FlexWidget
    key={task.id}
    {...OPENS_TODAY}
    accessibilityLabel={task.title}
    style={{ ...ROW, height }}
  >
    <FlexWidget
      clickAction={CHECK_OFF}
      clickActionData={{ copy: task.copy }}
      accessibilityLabel={WIDGET.markDone(task.title)}
      style={{ height, justifyContent: 'center', paddingLeft: PADDING, paddingRight: 10 }}
    >
      <FlexWidget
        style={{
          width: 18,
          height: 18,
          borderRadius: 5,
          borderWidth: 2,
          borderColor: theme.goals[task.color].ring as HexColor,
        }}
      />
    </FlexWidget>
    <FlexWidget style={REST_OF_WIDTH}>{line(task.title, 14, theme.text)}</FlexWidget>
  </FlexWidget>
);

// Outside a list the library tells tap targets apart by the millisecond in which it made them, and
// some of a row of checkboxes would be dead.
const taskColumns = ({ columns }: WidgetFace, rowHeight: number, theme: Theme): ReactElement => (
  <FlexWidget style={{ ...REST_OF_HEIGHT, flexDirection: 'row', paddingRight: PADDING }}>
    {columns.map((tasks, index) => (
      <FlexWidget key={index} style={REST_OF_WIDTH}>
        <ListWidget style={{ height: tasks.length * rowHeight }}>
          {tasks.map((task) => taskRow(task, rowHeight, theme))}
        </ListWidget>
      </FlexWidget>
    ))}
  </FlexWidget>
);

const notice = (note: WidgetNote, fraction: number, theme: Theme): ReactElement => (
  <FlexWidget style={{ ...REST_OF_HEIGHT, alignItems: 'center', justifyContent: 'center' }}>
    <FlexWidget style={{ paddingBottom: 6 }}>{ring(fraction, 36, theme, SIGNS[note])}</FlexWidget>
    {line(WIDGET_NOTES[note].title, 15, theme.text, true)}
    {line(WIDGET_NOTES[note].line, 12, theme.quiet)}
  </FlexWidget>
);

const footer = (day: WidgetDay, { fraction, more }: WidgetFace, theme: Theme): ReactElement => (
  <FlexWidget style={{ ...ROW, height: FOOTER, paddingHorizontal: PADDING + 2 }}>
    {ring(fraction, 14, theme)}
    <FlexWidget style={{ ...REST_OF_WIDTH, paddingLeft: 12 }}>
      {line(WIDGET.tally(day.done, day.total), 12, theme.quiet)}
    </FlexWidget>
    {more > 0 && line(WIDGET.more(more), 12, theme.quiet)}
  </FlexWidget>
);

/** A screen reader can't read a bitmap, so this says all that the checkboxes don't. */
const summaryOf = (day: WidgetDay | undefined, { note }: WidgetFace): string =>
  [
    day?.name,
    day?.dDay && `${day.dDay.label} ${day.dDay.title}`,
    note ? WIDGET_NOTES[note].title : day && COMMON.progress(day.done, day.total),
  ]
    .filter(Boolean)
    .join(', ');

export const drawAndroidWidget = (
  day: WidgetDay | undefined,
  { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): WidgetRepresentation => {
  const size = width >= MEDIUM_FROM ? 'medium' : 'small';
  const face = widgetFace(day, size);
  const listHeight = height - 2 * PADDING - HEADER - FOOTER;
  const rowHeight = Math.min(TALLEST_ROW, Math.floor(listHeight / WIDGET_GRIDS[size].rows));

  const drawnIn = (theme: Theme): ReactElement => (
    <FlexWidget
      {...OPENS_TODAY}
      accessibilityLabel={summaryOf(day, face)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingVertical: PADDING,
        borderRadius: 22,
        backgroundColor: theme.background as HexColor,
      }}
    >
      {day && header(day, face, theme)}
      {face.note ? notice(face.note, face.fraction, theme) : taskColumns(face, rowHeight, theme)}
      {day && !face.note && footer(day, face, theme)}
    </FlexWidget>
  );
  return { light: drawnIn(LIGHT_THEME), dark: drawnIn(DARK_THEME) };
};
