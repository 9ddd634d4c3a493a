// Today's summary: the projection against its target, and what today's work does about the gap.
import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeToday } from '../../domain/scoreboard/contribution.js';
import { finishGap, formatFinish } from '../../domain/scoreboard/wording.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { scoreboardOf, useScoreboardInputs } from '../../hooks/useScoreboard.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Sentence from '../kit/Sentence.js';
import Tap from '../kit/Tap.js';
import RaceStrip from './RaceStrip.js';
import Standing from './Standing.js';
import { toneOfGap } from './toneOfGap.js';

/** It gives way to the result of `raceLog`, which Today shows, while they are the same time. */
function Summary({ athlete, items, raceLog, onPress }) {
  const library = useLibrary();
  const { raceDate } = useProfile();
  const scoreboard = scoreboardOf(athlete);

  const { rows, projection } = scoreboard;
  const anchor = projection?.anchor;
  if (raceLog && anchor?.date === raceLog.date && anchor.sec === projection.sec) return null;

  const { metrics, words } = describeToday({
    items,
    library,
    scoreboard,
    raceDate,
    today: athlete.today,
  });
  const { targetSec } = rows.raceTotal;
  const { gapSec, gap } = projection ? finishGap(projection, targetSec) : {};

  return (
    <Card gap="md" label="Scoreboard">
      <Tap accessibilityHint="Opens Progress" onPress={onPress} style={styles.summary}>
        <Column>
          <AppText variant="overline" tone="secondary">
            Projected finish
          </AppText>
          <Standing
            time={projection && formatFinish(projection)}
            targetSec={targetSec}
            gap={gap}
            tone={toneOfGap(gapSec)}
          />
        </Column>
        <RaceStrip splits={mapValues(rows, 'targetSec')} lit={metrics} />
        <Sentence variant="small" words={words} />
      </Tap>
    </Card>
  );
}

/** It follows a save by a frame, so that the log is shown first. */
export default function ScoreboardCard(props) {
  const athlete = useScoreboardInputs();
  return <Summary {...useAfterPaint({ ...props, athlete })} />;
}

const styles = StyleSheet.create({ summary: { gap: Spacing.sm + 2 } });
