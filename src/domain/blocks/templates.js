// Fills a template with one athlete's paces, erg splits and division loads.
import { DIVISIONS } from '../../data/race.js';
import { TEMPLATES } from '../../data/templates.js';
import { DOUBLES_NOTE } from '../../data/workLines.js';
import { toStep } from '../../utils/numbers.js';
import { fillLines } from '../planner/fillLines.js';

const roundMiles = (miles) => toStep(miles, 0.25);

/**
 * A planned session, but for its id, blockId and date. `athlete` is { facts, library, units }, and
 * of the facts it reads `division`, `paces`, `racePace` and `stationSec`. Minutes are left to be
 * estimated, so they follow later edits to the items.
 */
export function sessionFromTemplate(templateId, athlete) {
  const { title, type, purpose = 'training', intensity, notes, lines } = TEMPLATES.get(templateId);
  const isShared = purpose === 'simulation' && DIVISIONS[athlete.facts.division].doubles;
  return {
    title,
    type,
    purpose,
    intensity,
    notes: isShared ? `${notes} ${DOUBLES_NOTE}` : notes,
    minutes: null,
    phase: null,
    order: 0,
    skipped: false,
    ...fillLines(lines, { ...athlete, roundMiles }),
  };
}
