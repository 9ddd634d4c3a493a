// The 16 splits of a race, each run beside its station.
import { Fragment } from 'react';
import { LEGS } from '../../domain/logs/raceItems.js';
import { formatDuration } from '../../utils/durations.js';
import Field from '../fields/Field.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import Row from '../kit/Row.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

export default function RaceSplitsCard({ reading, cellOf, verdictOf }) {
  const { splitCount, transitionsSec } = reading;

  return (
    <Card gap="md">
      <Row spread>
        <AppText role="heading" variant="heading">
          Splits
        </AppText>
        <AppText variant="small" tone="secondary">
          {splitCount ? `${splitCount} of 16` : 'Optional'}
        </AppText>
      </Row>
      {LEGS.map((leg) => (
        <Fragment key={leg[0].key}>
          <Row gap="md" align="flex-end">
            {leg.map(({ key, label }) => (
              <Field key={key} grow label={label}>
                <TimeCell label={label} {...cellOf(key)} />
              </Field>
            ))}
          </Row>
          {leg.map(({ key }) => (
            <TimeVerdict key={key} {...verdictOf(key)} />
          ))}
        </Fragment>
      ))}
      <Divider />
      <Row spread wrap>
        <AppText>Transitions</AppText>
        {transitionsSec === null ? (
          <AppText variant="small" tone="secondary">
            The total less all 16 splits
          </AppText>
        ) : (
          <AppText weight="bold" tone="accent" tabular>
            {formatDuration(transitionsSec)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
