// A session in a calendar, with the button for its menu.
import RoundButton from '../kit/RoundButton.js';
import SessionRow from './SessionRow.js';

export default function CalendarSession({ session, state, onOpen, onMenu, ...row }) {
  return (
    <SessionRow
      session={session}
      state={state}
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
