// The head of the Generation screen: how many sessions are done, over the outline lighting up.
import { describeProgress } from '../../domain/generation/progress.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import ProgressBar from '../kit/ProgressBar.js';
import Row from '../kit/Row.js';
import OutlineStrip from './OutlineStrip.js';

function headlineOf({ stage, nextSlot, written, skipped, error }) {
  if (stage === 'elsewhere') return 'Writing on another device';
  if (stage === 'writing') return nextSlot ? `Writing week ${nextSlot.week}` : 'Finishing';
  if (written === 0) return 'Nothing written yet';
  if (!nextSlot) return skipped ? 'Finished' : 'Your block is ready';
  return error ? 'Interrupted' : 'Stopped';
}

export default function ProgressCard({ generation, weeks }) {
  const { entries, written, skipped, empty, error } = generation;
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
        share={entries.length && written / entries.length}
        tone={empty === 0 ? 'ahead' : 'accentFill'}
      />
      {weeks.length > 0 && !error && (
        <OutlineStrip weeks={weeks} isLit={({ session }) => session} />
      )}
    </Card>
  );
}
