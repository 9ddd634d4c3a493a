// A day with no planned session, and the next one that has.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { useToday } from '../../hooks/useToday.js';
import SessionRow from '../blocks/SessionRow.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

/** `children` go beside the Plan button. */
export default function NothingPlanned({ day, next, children }) {
  const navigation = useNavigation();
  const isToday = day === useToday();
  return (
    <>
      <Card gap="md">
        <CardHeading
          icon={next ? 'cafe' : 'calendar'}
          title={isToday ? 'No session planned today' : 'No session planned'}
          detail={next ? 'Rest is where the work sinks in.' : 'Plan your own, or log what you did.'}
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
