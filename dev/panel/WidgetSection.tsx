import { type FC, useEffect, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Section from '@Components/basics/Section';
import WidgetView from '@Components/widget/WidgetView';
import { usePlanner } from '@Contexts/PlannerProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { goToToday } from '@Routes/moves';
import { refreshWidget } from '@Services/widget';
import type { WidgetDay } from '@Types/widget';
import { stopAll } from '@Utils/signal';

import { devDevice } from '../device';

const SIZES = [
  { size: 'small', label: 'Small widget', width: 158 },
  { size: 'medium', label: 'Medium widget', width: 338 },
] as const;

const dayShown = (): WidgetDay | undefined => devDevice.widget.shownAt(devDevice.clock.now());

interface WidgetSectionProps {
  onOpenApp(): void;
}

/** The open panel plays the home screen, so closing it is coming back to the app. */
const WidgetSection: FC<WidgetSectionProps> = ({ onOpenApp }) => {
  const styles = useStyles();
  const planner = usePlanner();
  const [day, setDay] = useState(dayShown);

  useEffect(() => {
    const redraw = (): void => setDay(dayShown());
    const stops = [devDevice.widget.onRedraw(redraw), devDevice.clock.onMinute(redraw)];
    void refreshWidget(planner);
    return () => {
      stopAll(stops);
      void refreshWidget(planner);
    };
  }, [planner]);

  const openToday = (): void => {
    goToToday();
    onOpenApp();
  };

  return (
    <Section title="Home-screen widget">
      <View style={LAYOUT.wrap}>
        {SIZES.map(({ size, label, width }) => (
          <View key={size} role="group" aria-label={label} style={[styles.frame, { width }]}>
            <WidgetView
              day={day}
              size={size}
              onCheckOff={(task) => devDevice.widget.checkOff(task, devDevice)}
              onOpen={openToday}
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" quiet>
        As on an iPhone, a tick here waits in a queue. Close the panel and the app takes it in.
      </AppText>
    </Section>
  );
};

const useStyles = themedStyles((theme) => ({
  frame: {
    minHeight: 158,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.background,
  },
}));

export default WidgetSection;
