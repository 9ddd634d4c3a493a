// Everything Plan check has to say about a block, each finding leading to its session.
import { usePlanCheck } from '../../hooks/usePlanCheck.js';
import { formatDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

// The numbers are those of docs/plan-rules.md.
const AREAS = [
  { title: 'Calendar', detail: 'Training days, race day and phases', rules: [1, 2] },
  { title: 'Growth', detail: 'Weekly volume, long runs and lighter weeks', rules: [3, 4, 5] },
  { title: 'Hard and easy', detail: 'Rest, and room between hard days', rules: [6, 7] },
  { title: 'Race work', detail: 'Strength, stations and compromised runs', rules: [8, 9, 10] },
  { title: 'Run-in', detail: 'Tests, a simulation and the taper', rules: [11, 12] },
  {
    title: 'Made for you',
    detail: 'Paces, loads, equipment and time off',
    rules: [13, 14, 15, 16],
  },
];

function FindingCard({ finding, session, onPress }) {
  return (
    <Card gap="md" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Icon name="alert-circle" size={22} tone="behind" />
        <Column grow gap="xs">
          <AppText variant="heading">{finding.message}</AppText>
          <AppText variant="small" tone="secondary">
            {finding.advice}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row>
        <AppText variant="small" weight="semibold" tone="accent" numberOfLines={1} grow>
          {formatDay(session.date)} · {session.title}
        </AppText>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}

export default function PlanFindings({ block, sessions, onOpen }) {
  const findings = usePlanCheck(block, sessions);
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
      {findings.map((finding) => (
        <FindingCard
          key={finding.message}
          finding={finding}
          session={sessions.find((session) => session.id === finding.sessionId)}
          onPress={() => onOpen(finding.sessionId)}
        />
      ))}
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
