// What to take to the race. This phone remembers the ticks for each race date.
import xor from 'lodash/xor.js';
import { KIT } from '../../data/raceDay.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useRemembered } from '../../hooks/useRemembered.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Column from '../kit/Column.js';
import { feelChoice } from '../kit/haptics.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';

const THINGS = Object.entries(KIT);

export default function KitCard() {
  const [packed, setPacked] = useRemembered(`kit-${useProfile().raceDate}`, []);
  function toggle(thing) {
    feelChoice();
    setPacked(xor(packed, [thing]));
  }
  return (
    <Card gap="sm" label="Kit">
      <CardHeading
        icon="bag-handle"
        title="Kit"
        detail={`${packed.length} of ${THINGS.length} ready`}
      />
      <Column>
        {THINGS.map(([thing, label]) => {
          const done = packed.includes(thing);
          return (
            <Tap
              key={thing}
              role="checkbox"
              label={label}
              aria-checked={done}
              onPress={() => toggle(thing)}
            >
              <Row gap="md">
                <Icon
                  name={done ? 'checkbox' : 'square-outline'}
                  size={22}
                  tone={done ? 'ahead' : 'muted'}
                />
                <AppText grow variant="small" tone={done ? 'secondary' : 'text'}>
                  {label}
                </AppText>
              </Row>
            </Tap>
          );
        })}
      </Column>
    </Card>
  );
}
