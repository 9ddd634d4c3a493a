// What the debriefs show so far, or what it takes for them to show something.
import { ENOUGH_SESSIONS, observe } from '../../domain/patterns/observations.js';
import { useTraining } from '../../hooks/useTraining.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';

const NOT_YET = {
  icon: 'bulb',
  text: `Nothing stands out yet. Keep noting RPE, energy and sleep: a comparison needs ${ENOUGH_SESSIONS} sessions on each side.`,
};

export default function ObservationsCard() {
  const training = useTraining();
  const found = observe(training);
  return (
    <Card tone="accent" gap="md" label="Observations">
      {(found.length ? found : [NOT_YET]).map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconDisc icon={icon} size={36} />
          <AppText variant="small" tone={found.length ? 'text' : 'secondary'} grow>
            {text}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
