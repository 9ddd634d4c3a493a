// A day with no planned session, and the next one that has.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { awayOn } from '../../domain/plan/life.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatDayFrom } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';

function lookOf({ away, next }) {
  if (away) return { icon: 'airplane', detail: `You’re away until ${formatDay(away.to)}.` };
  if (next === undefined) return { icon: 'calendar' };
  return next
    ? { icon: 'cafe', detail: 'Rest is where the work sinks in.' }
    : { icon: 'calendar', detail: 'Plan your own, or log what you did.' };
}

/** `children` go beside the Plan button. */
export default function NothingPlanned({ day, next, children }) {
  const navigation = useNavigation();
  const away = awayOn(day, useProfile().planPrefs ?? {});
  const isToday = day === useToday();
  const library = useLibrary();
  const minutes = next && sessionMinutes(next, library);
  const open = ({ blockId, id }) =>
    navigation.navigate(Routes.SessionEditor, { blockId, sessionId: id });
  return (
    <Card gap="md">
      <CardHeading
        {...lookOf({ away, next })}
        title={isToday ? 'No session planned today' : 'No session planned'}
      />
      <Row wrap>
        <AppButton
          kind="secondary"
          icon="calendar-outline"
          label="Plan"
          onPress={() => navigation.navigate(Routes.Plan)}
        />
        {children}
      </Row>
      {isToday && next && (
        <View style={styles.next}>
          <ListRow
            divided
            title={`Next: ${next.title}`}
            detail={inOneLine([formatDayFrom(next.date, day), minutes && formatMinutes(minutes)])}
            onPress={() => open(next)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ next: { marginBottom: -Spacing.md } });
