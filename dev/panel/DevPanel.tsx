import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@Components/basics/IconButton';
import Dialog from '@Components/overlays/Dialog';
import { FIXED_COLORS } from '@Constants/theme';

import AiReportSection from './AiReportSection';
import ClockSection from './ClockSection';
import CloudSection from './CloudSection';
import NotifierSection from './NotifierSection';
import SampleSection from './SampleSection';
import WidgetSection from './WidgetSection';

const TITLE = 'Dev panel';

const DevPanel: FC = () => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View role="region" aria-label={TITLE} style={styles.corner}>
      <IconButton
        icon="construct"
        size={12}
        label={TITLE}
        color={FIXED_COLORS.tabQuiet}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog title={TITLE} onClose={() => setIsOpen(false)}>
          <SampleSection />
          <ClockSection />
          <NotifierSection />
          <AiReportSection />
          <CloudSection />
          <WidgetSection onOpenApp={() => setIsOpen(false)} />
        </Dialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0 },
  button: { width: 24, height: 24 },
});

export default DevPanel;
