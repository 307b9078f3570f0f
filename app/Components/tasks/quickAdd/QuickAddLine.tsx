import { type FC, useRef, useState } from 'react';
import { Platform, type TextInput, View } from 'react-native';

import { QUICK_ADD } from '@Constants/strings/quickAdd';
import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { useTimeName } from '@Hooks/useTimeName';
import { useToday } from '@Hooks/useToday';
import type { Goal } from '@Types/entities';
import type { Day } from '@Types/time';
import { familiarDayName } from '@Utils/dayNames';
import { timePart } from '@Utils/wallClock';

import AppText from '../../basics/AppText';
import Chip from '../../basics/Chip';
import Icon from '../../basics/Icon';
import IconButton from '../../basics/IconButton';
import BareInput from '../../forms/BareInput';
import { useKeptInView } from '../../layout/useKeptInView';
import { useQuickAdd } from './useQuickAdd';

interface QuickAddLineProps {
  goal: Goal;
  day: Day;
  onClose(): void;
}

const QuickAddLine: FC<QuickAddLineProps> = ({ goal, day, onClose }) => {
  const styles = useStyles();
  const theme = useTheme();
  const tone = useTone();
  const today = useToday();
  const timeName = useTimeName();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(true);
  const view = useKeptInView(isFocused);
  const { text, error, dated, unsaved, ...line } = useQuickAdd(goal.id, day);

  const thenTypeOn = (action: () => void): void => {
    action();
    input.current?.focus();
  };
  // An iPhone's keyboard has no other key that puts it away.
  const submitOrClose = (): void => {
    if (!line.submit() && Platform.OS !== 'web') onClose();
  };
  const time = dated?.reminderAt && timeName(timePart(dated.reminderAt));
  const when = dated && [familiarDayName(dated.date, today), time].filter(Boolean).join(', ');

  return (
    <View ref={view} collapsable={false} style={styles.place}>
      <View style={[styles.box, isFocused && { borderColor: tone.ring }, !!error && styles.wrong]}>
        <BareInput
          ref={input}
          autoFocus
          aria-label={QUICK_ADD.field(goal.name)}
          aria-invalid={Boolean(error)}
          placeholder={QUICK_ADD.placeholder}
          value={text}
          enterKeyHint="done"
          // Browsers ignore `submitBehavior`.
          blurOnSubmit={false}
          onChangeText={line.type}
          onSubmitEditing={submitOrClose}
          onEscape={onClose}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {text.trim() !== '' && (
          <IconButton
            icon="arrow-up-circle"
            size={28}
            color={tone.text}
            label={QUICK_ADD.add}
            onPress={() => thenTypeOn(line.submit)}
          />
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="label" color={theme.danger}>
          {error}
        </AppText>
      )}
      {when !== null && (
        <Chip
          label={when}
          aria-label={QUICK_ADD.dismiss(when)}
          leading={<Icon name="close" size={17} color={tone.text} />}
          onPress={() => thenTypeOn(line.dismissDate)}
          style={[styles.chip, { borderColor: tone.track, backgroundColor: tone.tint }]}
        />
      )}
      {unsaved.map((entry, index) => (
        <Chip
          key={index}
          label={QUICK_ADD.unsaved(entry.text)}
          leading={<Icon name="pencil" size={16} color={theme.danger} />}
          onPress={() => thenTypeOn(() => line.takeUp(entry))}
          style={[styles.chip, styles.wrong]}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  place: { gap: SIZE.gap, padding: SIZE.gap, paddingTop: 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: theme.line,
    backgroundColor: theme.background,
  },
  wrong: { borderColor: theme.danger },
  chip: { alignSelf: 'flex-start', flexDirection: 'row-reverse' },
}));

export default QuickAddLine;
