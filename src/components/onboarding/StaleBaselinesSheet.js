// On a change of division: names the baselines that no longer compare, and offers to clear them.
import { DIVISIONS, METRICS } from '../../data/race.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import FactRow from '../kit/FactRow.js';
import Sheet from '../kit/Sheet.js';

export default function StaleBaselinesSheet({ form, metrics, onSave, onClose }) {
  const footer = (
    <>
      <AppButton label="Clear them and save" onPress={() => onSave(metrics)} />
      <AppButton kind="secondary" label="Keep them and save" onPress={() => onSave([])} />
    </>
  );
  return (
    <Sheet visible title="These baselines no longer compare" footer={footer} onClose={onClose}>
      <AppText tone="secondary">
        {DIVISIONS[form.division].label} asks for different work, so these times would mislead your
        targets and projection.
      </AppText>
      <Card gap="sm">
        {metrics.map((metric) => (
          <FactRow
            key={metric}
            label={METRICS[metric].label}
            value={form.times[metric]}
            tone="text"
            weight="semibold"
            tabular
          />
        ))}
      </Card>
    </Sheet>
  );
}
