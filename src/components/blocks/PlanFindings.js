// Everything Plan check has to say about a block, each finding leading to its session or its fix.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { usePlanCheck } from '../../hooks/usePlanCheck.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';
import Tap from '../kit/Tap.js';

const SHOWN_AT_FIRST = 3;
const AREAS = [
  {
    title: 'Calendar',
    detail: 'Training days, time away, races and phases',
    rules: ['calendar', 'life', 'phases'],
  },
  {
    title: 'Growth',
    detail: 'Weekly volume, long runs and lighter weeks',
    rules: ['weeklyGrowth', 'longestRun', 'deload', 'endurance'],
  },
  {
    title: 'Hard and easy',
    detail: 'Rest days, and how many are hard',
    rules: ['hardDays', 'mostlyEasy'],
  },
  {
    title: 'Race work',
    detail: 'Strength, stations and compromised runs',
    rules: ['strength', 'stations', 'compromisedRuns', 'stationDose', 'setSize', 'raceLike'],
  },
  { title: 'Run-in', detail: 'Tests, a simulation and the taper', rules: ['tests', 'taper'] },
  {
    title: 'Made for you',
    detail: 'Paces, loads, equipment and time off',
    rules: ['pace', 'load', 'equipment', 'avoidAndReturn'],
  },
];

function FindingCard({ finding, onOpen, onFix }) {
  const session = useRecord('plannedSessions', finding.sessionId);
  return (
    <Card gap="md" label={finding.message}>
      <Tap onPress={() => onOpen(session)} style={styles.finding}>
        <Icon name="alert-circle" size={22} tone="behind" />
        <Column grow gap="xs">
          <AppText variant="heading">{finding.message}</AppText>
          <AppText variant="small" tone="secondary">
            {finding.advice}
          </AppText>
        </Column>
      </Tap>
      <Divider />
      <Row gap="md" style={styles.actions}>
        <Tap onPress={() => onOpen(session)} style={styles.session}>
          <AppText variant="small" weight="semibold" tone="accent" numberOfLines={2} grow>
            {formatDay(session.date)} · {session.title}
          </AppText>
          {!finding.fix && <Icon name="chevron-forward" size={18} tone="secondary" />}
        </Tap>
        {finding.fix && (
          <Chip
            icon="build"
            label="Fix it"
            spokenLabel={`Fix it: ${finding.message}`}
            onPress={() => onFix(finding.fix)}
          />
        )}
      </Row>
    </Card>
  );
}

export default function PlanFindings({ block, sessions, onOpen, onFix }) {
  const findings = usePlanCheck(block, sessions);
  const [showsAll, setShowsAll] = useState(false);
  useTapShield(showsAll);
  const more = showsAll ? 0 : findings.length - SHOWN_AT_FIRST;
  const clearAreas = AREAS.filter(
    ({ rules }) => !findings.some(({ rule }) => rules.includes(rule)),
  );

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="display">
          {findings.length ? `${countOf(findings.length, 'thing')} to look at` : 'All clear'}
        </AppText>
        <AppText variant="small" tone="secondary">
          A coach’s rules of thumb, applied to the days ahead. It is advice, and the plan is yours.
        </AppText>
      </Column>
      {(more > 1 ? findings.slice(0, SHOWN_AT_FIRST) : findings).map((finding) => (
        <FindingCard key={finding.message} {...{ finding, onOpen, onFix }} />
      ))}
      {more > 1 && (
        <AppButton kind="secondary" label={`Show ${more} more`} onPress={() => setShowsAll(true)} />
      )}
      {clearAreas.length > 0 && (
        <>
          <SectionTitle small title="Nothing to flag" />
          <ListCard>
            {clearAreas.map(({ title, detail }, index) => (
              <ListRow
                key={title}
                icon="checkmark"
                tone="ahead"
                divided={index > 0}
                {...{ title, detail }}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.md },
  actions: { marginVertical: -Spacing.xs },
  session: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
});
