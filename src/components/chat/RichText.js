// The coach's words, with bold and lists. Nothing in them can be pressed, loaded or run.
import { StyleSheet } from 'react-native';
import { readRichText } from '../../domain/chat/richText.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

export default function RichText({ text, boldTone = 'accent' }) {
  const drawSpan = (span, index) =>
    span.bold ? (
      <AppText key={index} weight="bold" tone={boldTone}>
        {span.text}
      </AppText>
    ) : (
      span.text
    );

  return (
    <Column gap="sm">
      {readRichText(text).map(({ marker, spans }, index) => (
        <Row key={index} gap="xs" align="flex-start">
          {marker && (
            <AppText tone="secondary" tabular style={styles.marker}>
              {marker}
            </AppText>
          )}
          <AppText selectable style={styles.words}>
            {spans.map(drawSpan)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 14, flexShrink: 0 },
  words: { flexShrink: 1, minWidth: 0 },
});
