// A planned session in a calendar list.
import { SessionLook } from '../../constants/theme.js';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import { summariseItems } from '../../domain/items/describe.js';
import { useView } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import DayRow from './DayRow.js';

const STATES = {
  logged: { word: 'Logged', tone: 'ahead', icon: 'checkmark-circle' },
  today: { word: 'Today', tone: 'accent' },
  missed: { word: 'Missed', tone: 'behind', icon: 'alert-circle' },
  skipped: { word: 'Skipped', tone: 'secondary', icon: 'play-skip-forward-circle' },
};

export default function SessionRow({
  session,
  minutes = session.minutes,
  state,
  highlighted,
  ...row
}) {
  const view = useView();
  const { word, tone, icon } = STATES[state] ?? {};
  const work = summariseItems(session.items, view) || SESSION_TYPES[session.type];
  const summary = minutes ? `${formatMinutes(minutes)} · ${work}` : work;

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
      label={[session.title, formatDay(session.date), word, summary].filter(Boolean).join(', ')}
      trailing={icon && <Icon name={icon} size={22} tone={tone} />}
      selected={highlighted}
      {...row}
    />
  );
}
