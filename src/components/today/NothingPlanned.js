// A day with no planned session, and the next one that has.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { awayOn } from '../../domain/plan/life.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import SessionRow from '../blocks/SessionRow.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

function lookOf({ away, next }) {
  if (away) return { icon: 'airplane', detail: `You’re away until ${formatDay(away.to)}.` };
  return next
    ? { icon: 'cafe', detail: 'Rest is where the work sinks in.' }
    : { icon: 'calendar', detail: 'Plan your own, or log what you did.' };
}

/** `children` go beside the Plan button. */
export default function NothingPlanned({ day, next, children }) {
  const navigation = useNavigation();
  const away = awayOn(day, useProfile().planPrefs ?? {});
  const isToday = day === useToday();
  return (
    <>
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
      </Card>
      {isToday && next && (
        <>
          <SectionTitle small title="Next session" />
          <SessionRow
            session={next}
            onPress={() =>
              navigation.navigate(Routes.SessionEditor, {
                blockId: next.blockId,
                sessionId: next.id,
              })
            }
          />
        </>
      )}
    </>
  );
}
