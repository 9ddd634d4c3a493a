// Today's summary: the race time against its target, and what today's work does about the gap.
import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import {
  describeCountdown,
  describeToday,
  resultOfRace,
} from '../../domain/scoreboard/contribution.js';
import { describeRange } from '../../domain/scoreboard/wording.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useEfforts, useScoreboard } from '../../hooks/useScoreboard.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDuration } from '../../utils/durations.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import RaceStrip from './RaceStrip.js';
import Standing from './Standing.js';

export default function ScoreboardCard({ items, onPress }) {
  const navigation = useNavigation();
  const today = useToday();
  const library = useLibrary();
  const { raceDate } = useProfile();
  const scoreboard = useScoreboard();
  const result = resultOfRace(useEfforts('raceTotal'), raceDate);

  const { rows, projection } = scoreboard;
  const { metrics, words } = describeToday({ items, library, scoreboard, today, raceDate, result });
  const [before, stressed, after] = words;
  const isRaceDay = raceDate === today;
  const raceHasCome = Boolean(raceDate) && raceDate <= today;

  return (
    <Card gap="md" label="Scoreboard">
      <Tap accessibilityHint="Opens Progress" onPress={onPress} style={styles.summary}>
        <Column>
          <Row spread wrap>
            <AppText variant="overline" tone="secondary">
              Latest race time
            </AppText>
            {raceDate ? (
              <Badge
                icon="flag"
                tone={isRaceDay ? 'behind' : 'secondary'}
                label={describeCountdown({ today, raceDate })}
              />
            ) : null}
          </Row>
          <Standing row={rows.raceTotal} />
          {projection && projection.sec !== rows.raceTotal.latestSec && (
            <AppText variant="caption" tone="secondary">
              Estimate {formatDuration(projection.sec)} · likely {describeRange(projection)}
            </AppText>
          )}
        </Column>
        <RaceStrip splits={mapValues(rows, 'targetSec')} lit={metrics} />
        <AppText variant="small" tone="secondary">
          {before}
          <AppText variant="small" weight="bold">
            {stressed}
          </AppText>
          {after}
        </AppText>
      </Tap>
      {raceHasCome && (
        <Row>
          {!result && (
            <AppButton
              grow
              label="Log result"
              onPress={() => navigation.navigate(Routes.LogRace)}
            />
          )}
          {(result || !isRaceDay) && (
            <AppButton
              grow
              kind="secondary"
              label="Next goal"
              spokenLabel="Set your next goal"
              onPress={() => navigation.navigate(Routes.EditTargets)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: Spacing.sm + 2 } });
