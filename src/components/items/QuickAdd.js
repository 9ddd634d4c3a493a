// One typed line, shown as the items it would become before they are added.
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme.js';
import { addLine, readLine } from '../../domain/workForm/workForm.js';
import { usePause } from '../../hooks/usePause.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import TextButton from '../kit/TextButton.js';
import ItemLines from './ItemLines.js';

export default function QuickAdd({ line, room, edit }) {
  const itemFormat = useItemFormat();
  // The key is drawn first, and the reading follows it.
  const read = useDeferredValue(line);
  const { items = [], groups, headings = [], error } = readLine(read, { room, itemFormat });
  const { paused, settle } = usePause(line);

  const add = () => edit(addLine, itemFormat);

  // Multiline, so that a pasted workout keeps its line breaks; Return still adds.
  return (
    <Column gap="sm">
      <TextField
        hideLabel
        multiline
        blurOnSubmit
        icon="flash"
        label="Quick add"
        placeholder="Quick add: 5x1k run @4:30"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={line}
        error={paused && error}
        onBlur={settle}
        onChange={(typed) => edit((work) => ({ ...work, line: typed }))}
        onSubmitEditing={add}
        inputStyle={styles.line}
        trailing={items.length > 0 && <TextButton label="Add" onPress={add} />}
      />
      {items.length > 0 && (
        <Card tone="ahead" gap="sm" label="Preview" style={styles.preview}>
          <ItemLines work={{ items, groups }} />
          {headings.length > 0 && (
            <AppText variant="caption" tone="behind">
              {`Passed over as a heading: ${headings.join(', ')}`}
            </AppText>
          )}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: Size.touch },
  preview: { paddingVertical: Spacing.md },
});
