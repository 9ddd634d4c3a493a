// The projected finish with its course and range, and the test that would tell most.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeStandard, metricInSentence } from '../../domain/race/standards.js';
import { courseStart, describeCourse, projectionCourse } from '../../domain/scoreboard/course.js';
import {
  describeBasis,
  describeRange,
  finishGap,
  formatFinish,
} from '../../domain/scoreboard/wording.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useScoreboardInputs } from '../../hooks/useScoreboard.js';
import { toDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import { iconOfMetric } from './MetricIcon.js';
import ProjectionChart from './ProjectionChart.js';
import RangeBar from './RangeBar.js';
import { toneOfGap } from './toneOfGap.js';

function Heading({ children }) {
  return (
    <Row spread wrap>
      <AppText role="heading" variant="overline" tone="secondary">
        Projected finish
      </AppText>
      {children}
    </Row>
  );
}

function Estimate({ projection, targetSec }) {
  const profile = useProfile();
  const athlete = useScoreboardInputs();
  const points = projectionCourse({ ...athlete, joinedOn: toDay(profile.onboardedAt) });
  const { sec } = projection;
  const { gapSec, gap } = finishGap(projection, targetSec);
  const change = describeCourse(points);
  const hasMoved = points.some((point) => point.sec !== sec);
  return (
    <>
      <Column>
        <Heading>
          {change ? (
            <Badge tone={toneOfGap(sec - courseStart(points).sec)} label={change} />
          ) : (
            <Badge label="Estimate" />
          )}
        </Heading>
        <Row spread wrap gap="xs">
          <AppText variant="hero" tone="accent">
            {formatFinish(projection)}
          </AppText>
          <AppText variant="heading" tone={toneOfGap(gapSec)}>
            {gap}
          </AppText>
        </Row>
      </Column>
      {hasMoved ? (
        <ProjectionChart {...{ points, targetSec }} />
      ) : (
        <RangeBar {...{ projection, targetSec }} />
      )}
      <Column>
        <AppText variant="small" tabular>
          Likely {describeRange(projection)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {describeBasis(projection, profile)}
          {!hasMoved && ' Timed runs and stations will move it.'}
        </AppText>
      </Column>
    </>
  );
}

export default function ProjectionCard({ scoreboard: { rows, projection, nextTest }, onOpen }) {
  const profile = useProfile();
  return (
    <Card gap="sm" label="Projected finish" style={nextTest && styles.endsInRow}>
      {projection ? (
        <Estimate projection={projection} targetSec={rows.raceTotal.targetSec} />
      ) : (
        <>
          <Heading />
          <AppText variant="small" tone="secondary">
            Too little is timed to give an honest number yet. One run is enough.
          </AppText>
        </>
      )}
      {nextTest && (
        <ListRow
          divided
          icon={iconOfMetric(nextTest)}
          title={`Time your ${metricInSentence(nextTest)} next`}
          detail={`A test of ${describeStandard(nextTest, profile)}`}
          onPress={() => onOpen(nextTest)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ endsInRow: { paddingBottom: Spacing.xs } });
