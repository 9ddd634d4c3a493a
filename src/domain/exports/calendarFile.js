// A block as a calendar file. An event keeps its id, so importing the file again updates it.
import ical from 'ical-generator';
import { addDays } from '../../utils/days.js';
import { sessionAsText } from '../parsing/sessionText.js';

export function calendarFile(block, { sessions, itemFormat }) {
  const events = sessions
    .filter(({ skipped }) => !skipped)
    .map((session) => ({
      id: `${session.id}@sledline`,
      allDay: true,
      start: new Date(session.date),
      end: new Date(addDays(session.date, 1)),
      summary: session.title,
      description: sessionAsText({ ...session, title: '' }, itemFormat),
      stamp: new Date(session.updatedAt),
      sequence: Math.floor(session.updatedAt / 60_000),
      transparency: 'TRANSPARENT',
    }));
  return {
    name: 'sledline-plan.ics',
    mimeType: 'text/calendar',
    text: ical({ name: block.name, prodId: '//Sledline//Plan//EN', events }).toString(),
  };
}
