import { type FC, type ReactElement, type ReactNode, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Fact from '@Components/basics/Fact';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { useColumn } from '@Components/layout/useColumn';
import { IMPORT } from '@Constants/strings/importTasks';
import type { ImportPreview, RowNotice } from '@Services/importing/importTasks';

interface PreviewListProps {
  preview: ImportPreview;
  status: ReactNode;
}

const PreviewList: FC<PreviewListProps> = ({ preview, status }) => {
  const { files, counts, goals, skipped, adjusted } = preview;
  const sections = useMemo(
    () =>
      [
        { title: IMPORT.adjusted(adjusted.length), data: adjusted },
        { title: IMPORT.skipped(skipped.length), data: skipped },
      ].filter(({ data }) => data.length > 0),
    [adjusted, skipped],
  );

  const renderRow = ({ item }: { item: RowNotice }): ReactElement => (
    <Card style={styles.row}>
      <AppText variant="label" numberOfLines={2}>
        {[files.length > 1 && item.fileName, IMPORT.row(item.row), item.title]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <AppText variant="caption" quiet>
        {item.reasons.join('\n')}
      </AppText>
    </Card>
  );

  return (
    <SectionList
      // Its rows hold no control, so the keyboard needs the list itself to scroll it.
      tabIndex={0}
      sections={sections}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[useColumn(), LAYOUT.stack]}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <AppText headingLevel={2} style={styles.heading}>
          {section.title}
        </AppText>
      )}
      ListHeaderComponent={
        <View style={LAYOUT.stack}>
          {status}
          <Card>
            <AppText variant="heading" headingLevel={2}>
              {goals.length > 0 ? IMPORT.toAdd(counts.tasks, counts.routines) : IMPORT.nothingNew}
            </AppText>
            {counts.tasks > 0 && (
              <AppText quiet>{IMPORT.ofThem(counts.done, counts.inbox)}</AppText>
            )}
            {files.map(({ name, kind }, index) => (
              <Fact key={index} icon="document-outline" text={`${name} · ${IMPORT.kinds[kind]}`} />
            ))}
            {goals.map(({ name, standing, rows }) => (
              <Fact
                key={name}
                icon="flag-outline"
                text={IMPORT.goalLine(name, IMPORT.standings[standing], rows)}
              />
            ))}
          </Card>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ heading: { marginTop: 10 }, row: { gap: 2 } });

export default PreviewList;
