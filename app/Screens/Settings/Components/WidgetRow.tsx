import { type FC, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import ListRow from '@Components/basics/ListRow';
import Dialog from '@Components/overlays/Dialog';
import { WIDGET_SETUP } from '@Constants/strings/widgetSetup';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { showToast } from '@Services/feedback';

const STEPS = Platform.OS === 'ios' ? WIDGET_SETUP.iosSteps : WIDGET_SETUP.androidSteps;

const WidgetRow: FC = () => {
  const { windows } = usePlanner().device.widget;
  const theme = useTheme();
  const [isExplaining, setIsExplaining] = useState(false);

  if (windows) {
    return (
      <ListRow
        {...WIDGET_SETUP.window}
        icon="browsers-outline"
        trailing={<Icon name="open-outline" size={17} color={theme.quiet} />}
        onPress={() => {
          if (!windows.showWidget()) showToast({ message: WIDGET_SETUP.blocked, isProblem: true });
        }}
      />
    );
  }

  return (
    <>
      <ListRow {...WIDGET_SETUP.phone} icon="apps-outline" onPress={() => setIsExplaining(true)} />
      {isExplaining && (
        <Dialog title={WIDGET_SETUP.howTo} onClose={() => setIsExplaining(false)}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <AppText variant="strong" color={theme.accent.text} style={styles.number}>
                {index + 1}
              </AppText>
              <AppText style={LAYOUT.fill}>{step}</AppText>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 10, paddingVertical: 4 },
  number: { minWidth: 14 },
});

export default WidgetRow;
