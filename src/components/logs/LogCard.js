// A log in a list. With `exerciseId` it shows that exercise's items alone, set by set.
import { SessionLook } from '../../constants/theme.js';
import { sessionTypeOf } from '../../domain/blocks/sessionType.js';
import { describeItem } from '../../domain/items/describe.js';
import { isSession } from '../../domain/items/items.js';
import { isFullRace, logTitle } from '../../domain/logs/logs.js';
import { cardLines, describeByTopSet } from '../../domain/logs/summary.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { formatHours, formatMinutes } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import ItemLines from '../items/ItemLines.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Icon from '../kit/Icon.js';

const DONE = { icon: 'checkmark-sharp', tone: 'ahead' };

function lookOf(log, library) {
  if (isFullRace(log)) return { icon: 'flag', tone: 'behind' };
  if (!isSession(log)) return { icon: 'moon', tone: 'secondary' };
  return SessionLook[log.type ?? sessionTypeOf(log, library)];
}

export default function LogCard({ log, exerciseId, ticked, undated, onPress, children }) {
  const library = useLibrary();
  const today = useToday();
  const pending = useStoreState('records', (state) =>
    state.pending.has(`loggedSessions/${log.id}`),
  );
  const { note, rpe, energy, sleepHours = null } = log.debrief ?? {};
  const { items, more } = cardLines(log, { exerciseId, library });
  const facts = [
    more > 0 && `+${more} more`,
    rpe && `RPE ${rpe}`,
    energy && `Energy ${energy}/5`,
    sleepHours !== null && `Slept ${formatHours(sleepHours)}`,
    log.heartRate &&
      !items.some((item) => item.heartRate && !item.unbroken) &&
      `${log.heartRate} bpm`,
  ].filter(Boolean);

  return (
    <Card gap="md" onPress={onPress && (() => onPress(log))}>
      <CardHeading
        {...(ticked && isSession(log) ? DONE : lookOf(log, library))}
        title={logTitle(log, library)}
        detail={inOneLine([
          !undated && formatDayFrom(log.date, today),
          log.minutes && formatMinutes(log.minutes),
        ])}
      >
        {pending ? (
          <Badge tone="secondary" icon="cloud-upload-outline" label="Pending" />
        ) : (
          onPress && <Icon name="chevron-forward" size={18} tone="secondary" />
        )}
      </CardHeading>
      {items.length > 0 && (
        <ItemLines
          work={{ items, groups: log.groups }}
          describe={exerciseId ? describeItem : describeByTopSet}
        />
      )}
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
      {children}
    </Card>
  );
}
