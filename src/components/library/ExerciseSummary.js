// What an exercise is and how to do it.
import { CATEGORIES } from '../../data/vocabulary.js';
import { factsAbout } from '../../domain/scoreboard/exerciseWording.js';
import { useProfile } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import { exerciseLook } from './exerciseLook.js';

export default function ExerciseSummary({ exercise }) {
  const facts = factsAbout(exercise, useProfile());
  const look = exerciseLook(exercise);
  return (
    <Card gap="md">
      <Row gap="md">
        <IconDisc {...look} size={56} />
        <Column grow gap="xs">
          <AppText role="heading" variant="figure" tabular={false}>
            {exercise.name}
          </AppText>
          <Row wrap>
            <Badge label={CATEGORIES[exercise.category]} tone={look.tone} />
            {exercise.archived && <Badge label="Archived" icon="archive" tone="secondary" />}
          </Row>
        </Column>
      </Row>
      {exercise.cue ? <AppText>{exercise.cue}</AppText> : null}
      <Divider />
      <Column gap="sm">
        {facts.map(([label, value]) => (
          <Row key={label} accessible gap="lg" align="flex-start">
            <AppText variant="small" tone="secondary">
              {label}
            </AppText>
            <AppText variant="small" align="right" grow>
              {value}
            </AppText>
          </Row>
        ))}
      </Column>
      {exercise.notes ? (
        <>
          <Divider />
          <Column gap="xs">
            <AppText variant="overline" tone="secondary">
              Notes
            </AppText>
            <AppText variant="small">{exercise.notes}</AppText>
          </Column>
        </>
      ) : null}
    </Card>
  );
}
