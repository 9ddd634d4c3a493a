// The athlete's own templates: a session kept without its day, its block or its results.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { TEMPLATES } from '../../data/templates.js';
import { isTimedWork } from '../items/items.js';
import { put } from '../records/changes.js';
import { sessionFromTemplate } from './templates.js';

const FIELDS = ['title', 'type', 'purpose', 'intensity', 'minutes', 'notes', 'items', 'groups'];

/** What a log asked of the athlete: its amounts and loads, without how fast or hard they were. */
export function plannedFromLog(log) {
  const items = log.items.map((item) => {
    const isTarget = isTimedWork({ ...item, ...item.each?.[0] });
    const results = ['plannedItemId', 'heartRate', 'rpe', 'paceSecPerKm'].concat(
      isTarget ? [] : 'durationSec',
    );
    return {
      ...omit(item, results),
      ...(item.each && { each: item.each.map((row) => omit(row, results)) }),
    };
  });
  return { ...log, items, groups: log.groups.map((group) => omit(group, 'result')), notes: '' };
}

/** Saving the same session twice keeps one template. */
export function saveAsTemplate(session, { templates, id, now }) {
  const content = pick(session, FIELDS);
  const twin = templates.find((template) => isEqual(pick(template, FIELDS), content));
  return [put('templates', twin ?? { ...content, id, createdAt: now })];
}

/** Every template as { id, session }, with the athlete's first and their record as `own`. */
export const listTemplates = ({ templates, ...athlete }) => [
  ...sortBy(templates, 'title').map((own) => ({ id: own.id, own, session: pick(own, FIELDS) })),
  ...[...TEMPLATES.keys()].map((id) => ({ id, session: sessionFromTemplate(id, athlete) })),
];
