// Rule 24: time away, and races other than the one that the block leads to.
import { addDays, formatDay, formatDayRange } from '../../../utils/days.js';
import { awayOn, daysSinceOtherRace } from '../life.js';
import { OTHER_RACE } from '../thresholds.js';

export function* timeAway({ own, options }) {
  for (const session of own) {
    const trip = awayOn(session.date, options);
    if (!trip || trip.kit) continue;
    const advice = `You said you will not train ${formatDayRange(trip.from, trip.to)}. Move or skip it.`;
    yield { rule: 'life', session, message: 'A session while you are away', advice, fix: 'skip' };
  }
}

export function* otherRaces({ own, options }) {
  for (const session of own.filter(({ hard }) => hard)) {
    const since = daysSinceOtherRace(session.date, options);
    if (since === null) continue;
    const advice = `You race on ${formatDay(addDays(session.date, -since))}. Keep ${OTHER_RACE.easyDaysBefore} days before it and ${OTHER_RACE.easyDaysAfter} after it easy.`;
    yield {
      rule: 'life',
      session,
      message: 'A hard session beside another race',
      advice,
      fix: 'ease',
    };
  }
}
