// The head of the Generation screen: how many sessions are done, over the outline lighting up.
import { weekNumberOf } from '../../domain/calendar/weeks.js';
import { describeProgress } from '../../domain/generation/progress.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import ProgressBar from '../kit/ProgressBar.js';
import Row from '../kit/Row.js';
import OutlineStrip from './OutlineStrip.js';

function headlineOf({ stage, nextDay, written, skipped, plan, run }) {
  if (stage === 'elsewhere') return 'Writing on another device';
  if (stage === 'writing')
    return nextDay ? `Writing week ${weekNumberOf(plan.block, nextDay)}` : 'Finishing';
  if (written === 0) return 'Nothing written yet';
  if (!nextDay) return skipped ? 'Finished' : 'Your block is ready';
  return run.error ? 'Interrupted' : 'Stopped';
}

export default function ProgressCard({ generation, weeks }) {
  const { days, written, skipped, empty, run } = generation;
  return (
    <Card gap="md">
      <Row spread wrap gap="xs">
        <AppText variant="heading" aria-live="polite">
          {headlineOf(generation)}
        </AppText>
        <AppText variant="small" tone="secondary" tabular>
          {describeProgress(generation) + (skipped ? ` · ${skipped} skipped` : '')}
        </AppText>
      </Row>
      <ProgressBar
        label="Sessions written"
        share={days.length && written / days.length}
        tone={empty === 0 ? 'ahead' : 'accentFill'}
      />
      {run.slow && (
        <AppText variant="small" tone="behind" aria-live="polite">
          This is taking longer than usual. You can leave it running, or stop and build the rest.
        </AppText>
      )}
      {weeks.length > 0 && !run.error && (
        <OutlineStrip weeks={weeks} isLit={({ session }) => session} />
      )}
    </Card>
  );
}
