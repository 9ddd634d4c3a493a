// Sections of exercises, virtualised. Other props go to the SectionList.
import { SectionList, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { useProfile } from '../../hooks/useRecords.js';
import SectionTitle from '../kit/SectionTitle.js';
import ExerciseRow from './ExerciseRow.js';

const drawTitle = ({ section }) => <SectionTitle small title={section.title} />;

export default function ExerciseList({ actionIcon = 'chevron-forward', onPress, ...list }) {
  const profile = useProfile();
  return (
    <SectionList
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
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.md },
});
