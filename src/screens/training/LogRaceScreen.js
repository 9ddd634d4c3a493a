// Logs a race or a full simulation: a total alone, or its splits typed or pasted.
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Segments from '../../components/fields/Segments.js';
import SelectField from '../../components/fields/SelectField.js';
import TextField from '../../components/fields/TextField.js';
import TimeCell from '../../components/fields/TimeCell.js';
import AppText from '../../components/kit/AppText.js';
import Card from '../../components/kit/Card.js';
import TextButton from '../../components/kit/TextButton.js';
import LogFrame from '../../components/logs/LogFrame.js';
import RaceSplitsCard from '../../components/logs/RaceSplitsCard.js';
import PasteResultCard from '../../components/scoreboard/PasteResultCard.js';
import TimeVerdict from '../../components/scoreboard/TimeVerdict.js';
import { Routes } from '../../constants/routes.js';
import { Colors, Fonts, Type } from '../../constants/theme.js';
import { DIVISIONS } from '../../data/race.js';
import {
  RACE_KINDS,
  raceFormFrom,
  readRaceForm,
  readRaceTimes,
  withResult,
} from '../../domain/logs/raceForm.js';
import { TOTAL } from '../../domain/logs/raceItems.js';
import { withAim } from '../../domain/race/ownPlan.js';
import { useLogDraft } from '../../hooks/useLogDraft.js';
import { usePause } from '../../hooks/usePause.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { formatDuration } from '../../utils/durations.js';

const DIVISION_LABELS = mapValues(DIVISIONS, 'label');

export default function LogRaceScreen({ navigation, route: { params } }) {
  const profile = useProfile();
  const scoreboard = useScoreboard();
  const [typingIn, setTypingIn] = useState(null);
  const editing = useLogDraft({
    name: 'race',
    params,
    formFrom: (log) => raceFormFrom(log, profile),
    readForm(form, options) {
      const { before, today } = options;
      const log = before ? form.log : withAim(form.log, { profile, scoreboard, today });
      return readRaceForm({ ...form, log }, options);
    },
    onSaved:
      params?.thenReview && (({ id }) => navigation.replace(Routes.RaceReview, { logId: id })),
  });
  const { draft, errors, setLog } = editing;
  const { log, times } = draft.form;
  const reading = readRaceTimes(draft.form);
  const { paused } = usePause(times);

  const setTime = (key, text) =>
    draft.change((form) => ({ times: { ...form.times, [key]: text } }));
  const verdictOf = (key) => ({
    verdict: paused || key !== typingIn ? reading.verdicts[key] : null,
    onUse: (sec) => setTime(key, formatDuration(sec)),
  });
  const cellOf = (key) => ({
    value: times[key],
    invalid: Boolean(verdictOf(key).verdict?.error),
    onChange: (text) => setTime(key, text),
    onFocus: () => setTypingIn(key),
  });

  const details = (
    <Card gap="md">
      <TextField
        label="Title"
        placeholder="Where was it?"
        value={log.title}
        error={errors?.title}
        onChange={(title) => setLog({ title })}
      />
      <SelectField
        label="Division"
        hint="Times from another division count only where they compare with yours."
        choices={DIVISION_LABELS}
        value={log.division}
        onChange={(division) => setLog({ division })}
      />
    </Card>
  );

  return (
    <LogFrame title="Race or simulation" editing={editing} after={details}>
      <Segments
        hideLabel
        label="Kind"
        choices={RACE_KINDS}
        value={log.purpose}
        onChange={(purpose) => setLog({ purpose })}
      />
      <Card selected gap="sm">
        <AppText variant="overline" tone="secondary" align="center">
          {TOTAL.label}
        </AppText>
        <TimeCell
          label={TOTAL.label}
          placeholder="–:––:––"
          {...cellOf(TOTAL.key)}
          inputStyle={styles.total}
        />
        <TimeVerdict {...verdictOf(TOTAL.key)} />
        {reading.impliedTotalSec && (
          <TextButton
            label={`Use ${formatDuration(reading.impliedTotalSec)}, the sum of what you pasted`}
            onPress={() => setTime(TOTAL.key, formatDuration(reading.impliedTotalSec))}
          />
        )}
      </Card>
      {!editing.timed && (
        <PasteResultCard onApply={(result) => draft.change((form) => withResult(form, result))} />
      )}
      <RaceSplitsCard {...{ reading, cellOf, verdictOf }} />
    </LogFrame>
  );
}

const styles = StyleSheet.create({
  total: {
    minHeight: 68,
    color: Colors.accent,
    fontFamily: Fonts.bold,
    fontSize: Type.hero.fontSize,
  },
});
