// A result against the athlete's best, plan and goal.
import uniqBy from 'lodash/uniqBy.js';
import { StyleSheet } from 'react-native';
import { MARK_NAMES } from '../../domain/raceDay/reviewWording.js';
import { describeGap } from '../../domain/scoreboard/wording.js';
import { describeRank } from '../../domain/targets/goal.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import Figure from '../kit/Figure.js';
import Row from '../kit/Row.js';
import { toneOfGap } from '../scoreboard/toneOfGap.js';
import ResultHeading from './ResultHeading.js';

export default function ResultCard({ review, title }) {
  const { division, totalSec } = review.result;
  return (
    <Card selected gap="sm" label="Result">
      <ResultHeading review={review} title={title} />
      <AppText variant="caption" tone="secondary" align="center">
        {describeRank({ division, goalSec: totalSec })}
      </AppText>
      {review.marks.length > 0 && <Divider />}
      <Row wrap align="flex-start" style={styles.marks}>
        {uniqBy(review.marks, 'sec').map(({ name, sec }) => (
          <Figure
            key={name}
            variant="small"
            align="center"
            tone={toneOfGap(totalSec - sec)}
            value={describeGap(totalSec - sec)}
            label={`${MARK_NAMES[name]} ${formatDuration(sec)}`}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ marks: { justifyContent: 'space-around' } });
