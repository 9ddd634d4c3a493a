// The hours slept, asked once a day: where another log of that day has them, they are only shown.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { readHours } from '../../domain/logs/debriefForm.js';
import { sleepByDay } from '../../domain/patterns/weeks.js';
import { useLogsOnOpening } from '../../hooks/useRecords.js';
import { formatHours } from '../../utils/durations.js';
import Cell from '../fields/Cell.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Row from '../kit/Row.js';

export default function SleepRow({ log: { id, date }, value, error, onChange }) {
  const others = useLogsOnOpening().filter((log) => log.date === date && log.id !== id);
  const known = sleepByDay(others).get(date);
  const [hasOwn, setHasOwn] = useState(value !== '');
  const asks = hasOwn || known === undefined;
  const hours = asks ? readHours(value).value : known;

  return (
    <>
      <Row>
        <AppText tone="secondary">Sleep</AppText>
        <AppText variant="small" tone="secondary" align="right" grow>
          {Number.isFinite(hours) && !error && formatHours(hours)}
          {!asks && ', from your other log that day'}
        </AppText>
        {asks && (
          <Cell
            label="Sleep hours"
            unit="h"
            value={value}
            invalid={Boolean(error)}
            onChange={onChange}
            onFocus={() => setHasOwn(true)}
            style={styles.cell}
          />
        )}
      </Row>
      {error && <FieldError>{error}</FieldError>}
    </>
  );
}

const styles = StyleSheet.create({ cell: { width: 96 } });
