// The forms in release 1's drafts. An entry had one row of text, and a group only rounds and rest.
import pickBy from 'lodash/pickBy.js';
import { newItem } from '../items/items.js';
import { BUILT_IN_LIBRARY } from '../library/library.js';
import { entryFrom } from './entries.js';
import { groupFormFrom } from './groupForm.js';

function entryToFormat2({ key, group, text: { sets, ...text }, units, plan, ...old }, logged) {
  const { opened, chosen, long, longBelow } = units.distance;
  const { id, ...groupText } = group ?? {};
  const exercise = { id: old.exerciseId, name: old.exerciseName };
  const entry = entryFrom(newItem(exercise, { ...old.stored, easy: old.easy, note: old.note }), {
    key,
    logged,
    group: group && { ...groupFormFrom({ kind: 'rounds' }, id), text: groupText },
    itemFormat: {
      library: BUILT_IN_LIBRARY,
      units: { weightUnit: units.load, distanceUnit: long },
    },
  });
  const row = {
    ...entry.rows[0],
    // A bare time was always seconds.
    text: { ...text, durationSec: text.durationSec.replace(/^\d\d?$/, '$&s') },
    own: Object.keys(pickBy(text)),
    distanceUnit: chosen ?? (text.distanceM && text.distanceM === opened.text ? opened.unit : null),
    ...(plan && { target: { durationSec: plan.durationSec } }),
  };
  return {
    ...entry,
    sets,
    rows: [row],
    scales: { ...entry.scales, pace: units.pace, chosen, long, longBelow },
    ...(plan && { plan: { note: plan.note } }),
  };
}

/** A log's or a session's form as format 2 has it. Any other form is given back as it is. */
export function formToFormat2(form) {
  const logged = Boolean(form.log);
  const removalFrom = ({ entry, place, earlier }) => ({
    entry: entryToFormat2(entry, logged),
    place,
    earlier: earlier && removalFrom(earlier),
  });
  const { work, debrief } = form;
  return {
    ...form,
    // "7.33" was decimal hours, and would now read as 7 h 33.
    ...(debrief && {
      debrief: {
        ...debrief,
        sleepHours: debrief.sleepHours.replace(
          /^(\d\d?)([.,](?:17|33|42|58|08))$/,
          (_, hours, part) => `${hours}h${Math.round(part.replace(',', '.') * 60)}`,
        ),
      },
    }),
    ...(work && {
      work: {
        ...work,
        logged,
        lineUnits: null,
        entries: work.entries.map((entry) => entryToFormat2(entry, logged)),
        ...(work.removed && { removed: removalFrom(work.removed) }),
      },
    }),
  };
}
