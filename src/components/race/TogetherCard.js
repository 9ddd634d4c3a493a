// A pair's projected finish, and what their shares gain.
import { describeSharing } from '../../domain/raceDay/partnerForm.js';
import { formatFinish, nameBasis } from '../../domain/scoreboard/wording.js';
import { useUnits } from '../../hooks/useRecords.js';
import { formatPace } from '../../utils/units.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';

function describeFooting({ projection, pair: { name, run } }, { distanceUnit }) {
  if (!projection) return 'Time a run of your own to see a finish.';
  if (projection.anchor) {
    return `From ${nameBasis(projection)}, which takes over from the estimate. Shares still set your turns.`;
  }
  const pace = formatPace(run.sec, distanceUnit);
  if (run.ownSec === run.partnerSec) return `You both run at about ${pace}.`;
  return `${run.ownSec > run.partnerSec ? 'You set' : `${name} sets`} the pace, at about ${pace}.`;
}

export default function TogetherCard({ scoreboard }) {
  const units = useUnits();
  const { projection, pair } = scoreboard;
  return (
    <Card gap="xs" label="Together">
      <Row spread>
        <AppText role="heading" variant="overline" tone="secondary">
          Together
        </AppText>
        {!projection?.anchor && <Badge label="Estimate" />}
      </Row>
      <Row spread wrap gap="xs" align="baseline">
        {projection && (
          <AppText variant="display" tone="accent" tabular>
            {formatFinish(projection)}
          </AppText>
        )}
        <AppText variant="small">{describeSharing(pair)}</AppText>
      </Row>
      <AppText variant="caption" tone="secondary">
        {describeFooting(scoreboard, units)}
      </AppText>
    </Card>
  );
}
