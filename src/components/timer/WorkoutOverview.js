// A workout before its start.
import { isRacePurpose } from '../../domain/scoreboard/efforts.js';
import { useTimer } from '../../hooks/useTimer.js';
import ItemLines from '../items/ItemLines.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import ListCard from '../kit/ListCard.js';
import SwitchRow from '../kit/SwitchRow.js';

export default function WorkoutOverview({ workout: { session, transitions = false } }) {
  const { timeTransitions } = useTimer();
  return (
    <>
      {isRacePurpose(session.purpose) && (
        <ListCard>
          <SwitchRow
            icon="footsteps"
            title="Time transitions too"
            detail="One more tap into and out of each station"
            on={transitions}
            onChange={timeTransitions}
          />
        </ListCard>
      )}
      <Card>
        <ItemLines work={session} />
      </Card>
      <AppText variant="small" tone="secondary" align="center">
        Tap Done as you finish each step. Rests and timed work move on by themselves, and your times
        go into the log.
      </AppText>
    </>
  );
}
