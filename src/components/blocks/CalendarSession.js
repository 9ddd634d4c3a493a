// A session in a calendar, with its minutes and the button for its menu.
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useLibrary } from '../../hooks/useRecords.js';
import RoundButton from '../kit/RoundButton.js';
import SessionRow from './SessionRow.js';

export default function CalendarSession({ session, state, onOpen, onMenu, ...row }) {
  return (
    <SessionRow
      session={session}
      state={state}
      minutes={sessionMinutes(session, useLibrary())}
      highlighted={state === 'today'}
      onPress={onOpen}
      action={
        onMenu && (
          <RoundButton
            plain
            icon="ellipsis-vertical"
            label={`Options for ${session.title}`}
            onPress={onMenu}
          />
        )
      }
      {...row}
    />
  );
}
