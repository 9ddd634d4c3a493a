// A log in a list. With `exerciseId` it shows that exercise's items alone.
import { CategoryLook, SessionLook } from '../../constants/theme.js';
import { mainWork } from '../../domain/items/describe.js';
import { isFullRace, logTitle } from '../../domain/logs/logs.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import ItemLines from '../items/ItemLines.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Icon from '../kit/Icon.js';

const MOST_LINES = 4;

function lookOf(log, library) {
  if (isFullRace(log)) return { icon: 'flag', tone: 'behind' };
  if (log.type) return SessionLook[log.type];
  if (log.items.length === 0) return { icon: 'moon', tone: 'secondary' };
  const { category = 'station' } = library.get(log.items[0].exerciseId) ?? {};
  return CategoryLook[category];
}

function linesOf({ items }, { exerciseId, library }) {
  if (exerciseId) return items.filter((item) => item.exerciseId === exerciseId);
  return items.length > MOST_LINES ? mainWork(items, library).slice(0, MOST_LINES) : items;
}

export default function LogCard({ log, exerciseId, onPress }) {
  const library = useLibrary();
  const today = useToday();
  const pending = useStoreState('records', (state) =>
    state.pending.has(`loggedSessions/${log.id}`),
  );
  const { note, rpe, energy, sleepHours = null } = log.debrief ?? {};
  const lines = linesOf(log, { exerciseId, library });
  const more = log.items.length - lines.length;
  const facts = [
    more > 0 && `+${more} more`,
    rpe && `RPE ${rpe}`,
    energy && `Energy ${energy}/5`,
    sleepHours !== null && `Slept ${sleepHours} h`,
  ].filter(Boolean);

  return (
    <Card gap="md" onPress={onPress && (() => onPress(log))}>
      <CardHeading
        {...lookOf(log, library)}
        title={logTitle(log, library)}
        detail={[formatDayFrom(log.date, today), log.minutes && formatMinutes(log.minutes)]
          .filter(Boolean)
          .join(' · ')}
      >
        {pending ? (
          <Badge tone="secondary" icon="cloud-upload-outline" label="Pending" />
        ) : (
          onPress && <Icon name="chevron-forward" size={18} tone="secondary" />
        )}
      </CardHeading>
      {lines.length > 0 && <ItemLines work={{ ...log, items: lines }} />}
      {note ? (
        <AppText variant="small" tone="secondary" numberOfLines={2}>
          {`“${note}”`}
        </AppText>
      ) : null}
      {facts.length > 0 && (
        <AppText variant="caption" weight="semibold" tone="secondary">
          {facts.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}
