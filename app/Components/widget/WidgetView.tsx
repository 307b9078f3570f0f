import type { FC } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { WIDGET } from '@Constants/strings/widget';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { widgetFace } from '@Rules/widgetFace';
import type { WidgetDay, WidgetSize, WidgetTask } from '@Types/widget';

import AppText from '../basics/AppText';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import RingStack from '../rings/RingStack';
import { WIDGET_LOOKS } from './styles';
import { useLingeringTicks } from './useLingeringTicks';
import WidgetNotice from './WidgetNotice';
import WidgetTaskRow from './WidgetTaskRow';

interface WidgetViewProps {
  /** Undefined when the snapshot does not reach today. */
  day: WidgetDay | undefined;
  size: WidgetSize;
  onCheckOff(task: WidgetTask): unknown;
  onOpen(): void;
}

/** A window has a button that opens the app; on a home screen, any tap but a checkbox's does. */
const WidgetView: FC<WidgetViewProps> = ({ day: latest, size, onCheckOff, onOpen }) => {
  const [{ day, ticked }, showTick] = useLingeringTicks(latest);
  const { styles, ring } = WIDGET_LOOKS[size];
  const { accent: tone, quiet } = useTheme();
  const { columns, dDay, more, fraction, note } = widgetFace(day, size);
  const isWindow = size === 'window';

  const checkOff = (task: WidgetTask): void => {
    if (ticked.includes(task.id)) return;
    showTick(task.id);
    onCheckOff(task);
  };

  const content = (
    <>
      {day && (
        <View style={[LAYOUT.row, styles.header, isWindow && ownStyles.windowHeader]}>
          <AppText headingLevel={isWindow ? 1 : undefined} style={[styles.heading, ownStyles.date]}>
            {day.name}
          </AppText>
          <AppText numberOfLines={isWindow ? undefined : 1} color={tone.text} style={styles.dDay}>
            {dDay}
          </AppText>
        </View>
      )}
      <ScrollView contentContainerStyle={ownStyles.body}>
        {note && <WidgetNotice note={note} fraction={fraction} size={size} />}
        {columns.map((tasks, column) => (
          <View key={column} style={LAYOUT.fill}>
            {/* Keyed by place, so that the keyboard's focus passes to the task that moves up. */}
            {tasks.map((task, row) => (
              <WidgetTaskRow
                key={row}
                task={task}
                size={size}
                isTicked={ticked.includes(task.id)}
                onCheckOff={checkOff}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.row}>
        {day && !note && (
          <View
            accessible
            role="img"
            aria-label={COMMON.progress(day.done, day.total)}
            style={ownStyles.tally}
          >
            <View style={[LAYOUT.center, styles.lead]}>
              <RingStack rings={[{ key: day.day, tone, fraction }]} size={ring} stroke={ring / 6} />
            </View>
            <AppText quiet style={styles.small}>
              {WIDGET.tally(day.done, day.total)}
            </AppText>
          </View>
        )}
        <AppText quiet numberOfLines={1} style={[styles.small, ownStyles.more]}>
          {more > 0 && WIDGET.more(more)}
        </AppText>
        {isWindow && (
          <IconButton
            icon="open-outline"
            label={WIDGET.openApp}
            color={quiet}
            onPress={onOpen}
            style={ownStyles.open}
          />
        )}
      </View>
    </>
  );

  return isWindow ? (
    <View style={[styles.widget, ownStyles.window]}>{content}</View>
  ) : (
    <Pressable accessible={false} tabIndex={-1} onPress={onOpen} style={styles.widget}>
      {content}
    </Pressable>
  );
};

const ownStyles = StyleSheet.create({
  window: { paddingHorizontal: SIZE.gutter },
  windowHeader: { flexWrap: 'wrap', paddingHorizontal: 4, paddingVertical: 12 },
  date: { flexShrink: 0 },
  body: { flexGrow: 1, flexDirection: 'row' },
  tally: { flexDirection: 'row', alignItems: 'center' },
  more: { flex: 1, textAlign: 'right' },
  open: { marginRight: -14 },
});

export default WidgetView;
