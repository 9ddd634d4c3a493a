// Everything Plan check has to say about a block, each finding leading to its session.
import { usePlanCheck } from '../../hooks/usePlanCheck.js';
import { formatDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import EmptyState from '../kit/EmptyState.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';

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
        <AppText variant="small" weight="semibold" tone="accent" grow>
          {formatDay(session.date)} · {session.title}
        </AppText>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}

export default function PlanFindings({ block, sessions, onOpen }) {
  const findings = usePlanCheck(block, sessions);
  if (findings.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="ahead"
        title="All clear"
        message="Nothing in the days ahead breaks the rules on growth, hard days, rest, stations or taper."
      />
    );
  }

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="display">
          {countOf(findings.length, 'thing')} to look at
        </AppText>
        <AppText variant="small" tone="secondary">
          A coach’s rules of thumb applied to {block.name}, most important first. It is only advice.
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
    </>
  );
}
