// A planned session in a calendar list.
import { View } from 'react-native';
import { SessionLook } from '../../constants/theme.js';
import { PURPOSES, SESSION_TYPES } from '../../data/vocabulary.js';
import { summariseWork } from '../../domain/items/describe.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import DayRow from './DayRow.js';

const WORDED_STATES = {
  today: { word: 'Today', tone: 'accent' },
  missed: { word: 'Missed', tone: 'behind' },
  skipped: { word: 'Skipped', tone: 'text' },
};

const LOGGED_TICK = (
  <View role="img" aria-label="Logged">
    <Icon name="checkmark-circle" size={22} tone="ahead" />
  </View>
);

/** A row has room for the first piece of main work, and no more. */
function headlineOf({ purpose, type, fixed, date, ...work }, itemFormat) {
  if (fixed) return `Every ${formatDay(date, 'EEEE')}`;
  if (purpose !== 'training') return PURPOSES[purpose];
  return summariseWork(work, itemFormat).split(' · ')[0] || SESSION_TYPES[type];
}

export default function SessionRow({ session, state, highlighted, ...row }) {
  const itemFormat = useItemFormat();
  const { word, tone } = WORDED_STATES[state] ?? {};
  const minutes = sessionMinutes(session, itemFormat.library);
  const work = headlineOf(session, itemFormat);
  const summary = inOneLine([minutes && formatMinutes(minutes), work]);

  return (
    <DayRow
      day={session.date}
      look={{ ...SessionLook[session.type], ...(state === 'skipped' && { tone: 'muted' }) }}
      title={session.title}
      detail={
        <>
          {word && (
            <AppText variant="caption" weight="semibold" tone={tone}>
              {word}
            </AppText>
          )}
          {word ? ` · ${summary}` : summary}
        </>
      }
      trailing={state === 'logged' && LOGGED_TICK}
      selected={highlighted}
      {...row}
    />
  );
}
