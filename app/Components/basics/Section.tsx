import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { LAYOUT } from './layoutStyles';

interface SectionProps {
  title: string;
  children: ReactNode;
}

const Section: FC<SectionProps> = ({ title, children }) => (
  <View style={[LAYOUT.stack, styles.section]}>
    <AppText headingLevel={2}>{title}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { marginTop: 12 } });

export default Section;
