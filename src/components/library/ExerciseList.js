// Sections of exercises, virtualised. Other props go to the SectionList.
import { useEffect, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { useProfile } from '../../hooks/useRecords.js';
import SectionTitle from '../kit/SectionTitle.js';
import ExerciseRow from './ExerciseRow.js';

const drawTitle = ({ section }) => <SectionTitle small title={section.title} />;

export default function ExerciseList({ query, actionIcon = 'chevron-forward', onPress, ...props }) {
  const profile = useProfile();
  const list = useRef(null);

  // The best match is at the top.
  useEffect(() => {
    if (query) list.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      ref={list}
      renderSectionHeader={drawTitle}
      renderItem={({ item, index, section }) => (
        <ExerciseRow
          exercise={item}
          first={index === 0}
          last={index === section.data.length - 1}
          {...{ profile, actionIcon, onPress }}
        />
      )}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.md },
});
