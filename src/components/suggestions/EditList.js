// What a revision changes: its totals, then each day before and after.
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeEdit, describeTotals } from '../../domain/suggestions/describe.js';
import { formatDay } from '../../utils/days.js';
import { countOf, inOneLine } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';

function Total({ label, now, was }) {
  return (
    <Column accessible align="center" style={styles.total}>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
      <AppText variant="title" weight="bold" tone={now === was ? 'text' : 'accent'} tabular>
        {now}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {now === was ? 'no change' : `was ${was}`}
      </AppText>
    </Column>
  );
}

function Edit({ date, title, lines, more, today }) {
  const heading = inOneLine([date === today ? 'Today' : formatDay(date), title]);
  // A screen reader does not say that text is struck out.
  const spoken = lines.map(({ from, to }) => (from ? `${from} becomes ${to}` : to));
  return (
    <Column accessible role="group" aria-label={[heading, ...spoken].join('. ')} gap="xs">
      <AppText variant="overline" tone="secondary">
        {heading}
      </AppText>
      {lines.map(({ from, to }, index) => (
        <Column key={index}>
          {from && (
            <AppText variant="small" tone="muted" style={styles.struck}>
              {from}
            </AppText>
          )}
          <AppText variant="heading">{to}</AppText>
        </Column>
      ))}
      {more > 0 && (
        <AppText variant="caption" tone="secondary">
          and {countOf(more, 'more change')}
        </AppText>
      )}
    </Column>
  );
}

/** Only the first `shown` days are listed until the athlete asks for the rest. */
export default function EditList({ revision, training, shown, totals: hasTotals = true }) {
  const [showsAll, setShowsAll] = useState(false);
  const { edits } = revision;
  const totals = hasTotals ? describeTotals(revision, training) : [];
  const listed = showsAll || edits.length <= shown + 1 ? edits : edits.slice(0, shown);

  return (
    <>
      {totals.length > 0 && (
        <Row wrap align="flex-end">
          {totals.map((total) => (
            <Total key={total.label} {...total} />
          ))}
        </Row>
      )}
      {listed.map((edit, index) => {
        const { id, ...words } = describeEdit(edit, training);
        return (
          <Fragment key={id}>
            {index + totals.length > 0 && <Divider />}
            <Edit {...words} today={training.today} />
          </Fragment>
        );
      })}
      {listed.length < edits.length && (
        <>
          <Divider />
          <TextButton
            icon="chevron-down"
            label={`Show all ${edits.length} sessions`}
            onPress={() => setShowsAll(true)}
            style={styles.more}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  more: { marginVertical: -Spacing.sm },
});
