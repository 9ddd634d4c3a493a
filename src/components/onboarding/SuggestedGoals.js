// Three goals to choose from with one tap.
import { describeRank } from '../../domain/targets/goal.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import { feelChoice } from '../kit/haptics.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

export default function SuggestedGoals({ goals, division, goalSec, onChoose }) {
  function choose(sec) {
    feelChoice();
    onChoose(formatDuration(sec));
  }
  return (
    <Column role="radiogroup" aria-label="Suggested goals" gap="sm">
      {goals.map(({ title, detail, sec }) => (
        <Card
          key={title}
          role="radio"
          aria-checked={sec === goalSec}
          selected={sec === goalSec}
          onPress={() => choose(sec)}
        >
          <Row>
            <Titled {...{ title, detail }} detailVariant="caption">
              {sec === goalSec && (
                <AppText variant="caption" tone="accent">
                  {describeRank({ division, goalSec })}
                </AppText>
              )}
            </Titled>
            <AppText variant="figure" tone={sec === goalSec ? 'accent' : 'text'}>
              {formatDuration(sec)}
            </AppText>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
