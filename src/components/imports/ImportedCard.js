// One activity in an import's preview, with what will become of it.
import { useState } from 'react';
import { couldBeRace } from '../../domain/imports/raceLaps.js';
import { logTitle } from '../../domain/logs/logs.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import DateField from '../fields/DateField.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';
import MenuSheet from '../kit/MenuSheet.js';
import Row from '../kit/Row.js';
import LogCard from '../logs/LogCard.js';
import RaceLapsSheet from './RaceLapsSheet.js';

export default function ImportedCard({ entry, answer = {}, onAnswer }) {
  const { activity, log, outcome, twin, session } = entry;
  const library = useLibrary();
  const today = useToday();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const change = (fields) => onAnswer({ ...answer, ...fields });

  const isLeftOut = outcome === 'leftOut';
  const mayBeRace = !isLeftOut && couldBeRace(activity);
  // A 16 km run has 16 laps too.
  const looksLikeRace = mayBeRace && !answer.race && !log.items[0]?.unbroken && !twin?.items[1];
  const tie =
    (twin && `Fills in your log “${logTitle(twin, library)}”`) ||
    (session && 'Ticks off the planned session');

  const actions = [
    mayBeRace && {
      icon: 'flag',
      title: answer.race ? 'Check its laps' : 'This was a race or simulation',
      onPress: () => setOpen('race'),
    },
    answer.race && {
      icon: 'flag-outline',
      title: 'Not a race',
      onPress: () => change({ race: null }),
    },
    tie && {
      icon: answer.separate ? 'link' : 'unlink',
      title: answer.separate ? tie : 'Keep it as a log of its own',
      onPress: () => change({ separate: !answer.separate }),
    },
    {
      icon: isLeftOut ? 'add' : 'close',
      title: isLeftOut ? 'Import it' : 'Leave it out',
      onPress: () => change({ leftOut: !isLeftOut }),
    },
  ];

  return (
    <Column gap="sm">
      <LogCard log={log} onPress={() => setOpen('menu')}>
        {(isLeftOut || looksLikeRace || (tie && !answer.separate)) && (
          <Row wrap>
            {isLeftOut && <Badge tone="secondary" icon="close" label="Left out" />}
            {tie && !answer.separate && <Badge tone="ahead" icon="link" label={tie} />}
            {looksLikeRace && (
              <Badge tone="behind" icon="flag" label="A race? Tap to read its laps as splits" />
            )}
          </Row>
        )}
      </LogCard>
      {!activity.startedAt && !isLeftOut && (
        <DateField
          label="Its file has no date. When was it?"
          value={log.date}
          max={today}
          onChange={(date) => date && date <= today && change({ date })}
        />
      )}
      <MenuSheet
        visible={open === 'menu'}
        title={logTitle(log, library)}
        actions={actions}
        onClose={close}
      />
      {open === 'race' && (
        <RaceLapsSheet
          activity={activity}
          date={log.date}
          race={answer.race}
          onChoose={(race) => change({ race })}
          onClose={close}
        />
      )}
    </Column>
  );
}
