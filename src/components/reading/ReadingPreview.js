// What a text was read as: the lines that need a look, the work, and what goes in the notes.
// Doubts about the `unfinishedLine`, which is still being typed, wait.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import ItemLines from '../items/ItemLines.js';
import ReadingFixes from './ReadingFixes.js';

export default function ReadingPreview({ reading, unfinishedLine, onFix }) {
  const { items, unread, newExercises } = reading;
  const isFinished = ({ line }) => line !== unfinishedLine;
  const remarks = reading.notes.filter((note) => !unread.some(({ text }) => text.trim() === note));

  return (
    <>
      <ReadingFixes
        reading={{
          unread: unread.filter(isFinished),
          newExercises: newExercises.filter(isFinished),
        }}
        onFix={onFix}
      />
      {items.length + remarks.length > 0 && (
        <Card
          tone={items.length > 0 ? 'ahead' : undefined}
          gap="sm"
          label="Preview"
          style={styles.card}
        >
          {items.length > 0 && <ItemLines notes work={reading} />}
          {items.length > 0 && remarks.length > 0 && <Divider />}
          {remarks.length > 0 && (
            <Column gap="xs">
              <AppText variant="overline" tone="secondary">
                Kept in the notes
              </AppText>
              <AppText variant="small" tone="secondary">
                {remarks.join('\n')}
              </AppText>
            </Column>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.md } });
