// One place in the outline: dashed while it is empty, then the session that landed in it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, SessionLook } from '../../constants/theme.js';
import { SLOT_KINDS } from '../../domain/plan/kinds.js';
import { formatMinutes } from '../../utils/durations.js';
import DayRow from '../blocks/DayRow.js';
import SessionRow from '../blocks/SessionRow.js';
import Appear from '../kit/Appear.js';
import Badge from '../kit/Badge.js';
import WaitingDots from '../kit/WaitingDots.js';

export default function SlotRow({ date, session, slot, skipped, isNewest, isNext, onOpen }) {
  const [wasEmpty] = useState(!session);
  if (session) {
    const Frame = wasEmpty ? Appear : View;
    return (
      <Frame>
        <SessionRow
          session={session}
          highlighted={isNewest}
          trailing={isNewest && <Badge label="New" />}
          onPress={() => onOpen(session)}
        />
      </Frame>
    );
  }
  return (
    <DayRow
      day={date}
      look={{ icon: SessionLook[slot.type].icon, tone: 'muted' }}
      title={SLOT_KINDS[slot.kind].label}
      detail={skipped ? 'No usable answer' : formatMinutes(slot.minutes)}
      trailing={
        skipped ? (
          <Badge label="Skipped" tone="behind" />
        ) : (
          isNext && <WaitingDots label="Writing" />
        )
      }
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  empty: { backgroundColor: Colors.page, borderColor: Colors.edgeStrong, borderStyle: 'dashed' },
});
