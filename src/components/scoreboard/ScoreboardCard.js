// Today's summary: the projection against its target, and what today's work does about the gap.
import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { describeToday, resultOfRace } from '../../domain/scoreboard/contribution.js';
import { describeGap } from '../../domain/scoreboard/wording.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useEfforts, useScoreboard } from '../../hooks/useScoreboard.js';
import { useToday } from '../../hooks/useToday.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import RaceStrip from './RaceStrip.js';
import Sentence from './Sentence.js';
import Standing from './Standing.js';
import { toneOfGap } from './toneOfGap.js';

export default function ScoreboardCard({ items, onPress }) {
  const navigation = useNavigation();
  const today = useToday();
  const library = useLibrary();
  const { raceDate } = useProfile();
  const scoreboard = useScoreboard();
  const result = resultOfRace(useEfforts('raceTotal'), raceDate);

  const { rows, projection } = scoreboard;
  const { metrics, words } = describeToday({ items, library, scoreboard, today, raceDate, result });
  const { targetSec } = rows.raceTotal;
  const gapSec = projection?.sec - targetSec;
  const isRaceDay = raceDate === today;
  const raceHasCome = Boolean(raceDate) && raceDate <= today;

  return (
    <Card gap="md" label="Scoreboard">
      <Tap accessibilityHint="Opens Progress" onPress={onPress} style={styles.summary}>
        <Column>
          <AppText variant="overline" tone="secondary">
            Projected finish
          </AppText>
          <Standing
            sec={projection?.sec}
            targetSec={targetSec}
            gap={projection && describeGap(gapSec)}
            tone={toneOfGap(gapSec)}
          />
        </Column>
        <RaceStrip splits={mapValues(rows, 'targetSec')} lit={metrics} />
        <Sentence variant="small" words={words} />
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
