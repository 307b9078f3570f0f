import { type FC, Fragment } from 'react';
import { Text, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { typeStyle } from '@Components/basics/typography';
import { RollingDigits, StillDigits } from '@Components/gestures/deferredGestures';
import { TIMER } from '@Constants/strings/timer';
import { useTheme } from '@Contexts/ThemeProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { useElapsedSeconds } from '@Hooks/useElapsedSeconds';
import { isPaused } from '@Rules/timer';
import type { TimerSession } from '@Types/entities';
import { durationName, stopwatchName } from '@Utils/durationNames';

/** Already over three times the body's size; scaled any further, hours would not fit a phone. */
const DIGIT_SIZE = 56;

interface TimerFaceProps {
  session: TimerSession | null;
  savedSeconds: number;
}

const captionOf = (session: TimerSession | null, seconds: number): string => {
  if (!session && seconds === 0) return TIMER.nothingTimed;
  const total = TIMER.inTotal(durationName(seconds));
  return session && isPaused(session) ? TIMER.paused(total) : total;
};

/** The only part of the screen that renders every second. */
const TimerFace: FC<TimerFaceProps> = ({ session, savedSeconds }) => {
  const styles = useStyles();
  const { text } = useTheme();
  const seconds = useElapsedSeconds(session);
  const reading = stopwatchName(seconds);
  // Merely opening a task should not load the animation library.
  const Digits = session ? RollingDigits : StillDigits;
  return (
    <View style={styles.face}>
      <View accessible role="timer" aria-label={reading}>
        <View key={text} aria-hidden style={styles.reading}>
          {reading.split(':').map((digits, index, groups) => (
            <Fragment key={groups.length - index}>
              {index > 0 && (
                <Text allowFontScaling={false} style={styles.digits}>
                  :
                </Text>
              )}
              <Digits digits={digits} style={styles.digits} />
            </Fragment>
          ))}
        </View>
      </View>
      <AppText variant="caption" quiet centered>
        {captionOf(session, savedSeconds + seconds)}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  face: { alignItems: 'center', paddingTop: 8, paddingBottom: 10 },
  reading: { flexDirection: 'row', alignItems: 'center' },
  digits: {
    ...typeStyle(DIGIT_SIZE),
    fontSize: DIGIT_SIZE,
    lineHeight: 64,
    fontVariant: ['tabular-nums'],
    userSelect: 'none',
    color: theme.text,
  },
}));

export default TimerFace;
