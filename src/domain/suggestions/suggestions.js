// The one suggestion that Today shows, and what answering it stores.
import uniq from 'lodash/uniq.js';
import { patch } from '../records/changes.js';
import { LIMITS } from '../records/limits.js';
import { MOST_EVIDENCE } from '../records/suggestionSchemas.js';
import { wouldChange } from './revise.js';
import { freshness, tiredness } from './signs/effort.js';
import { newForm } from './signs/form.js';
import { absence, harm, newAim } from './signs/life.js';

// The most pressing first. Each gives null, or its words, its `intent` and a list of `evidence`.
const SIGNS = { harm, newAim, absence, tiredness, newForm, freshness };

/** This kind of suggestion, unless it has no evidence that the athlete has yet to answer. */
export function suggestionOf(kind, training) {
  const answer = training.profile.answers?.[kind] ?? {};
  const found = SIGNS[kind](training, answer);
  const isNews = found?.evidence.some((one) => !answer.evidence?.includes(one.slice(0, LIMITS.id)));
  return isNews ? { ...found, kind } : null;
}

export function suggestionFor(training) {
  if (training.today === training.profile.raceDate) return null;
  const isBeingWritten = [...training.blocks.values()].some(
    ({ genStatus }) => genStatus === 'generating',
  );
  for (const kind of isBeingWritten ? ['harm'] : Object.keys(SIGNS)) {
    const found = suggestionOf(kind, training);
    if (found && (!found.intent || found.showsAnyway || wouldChange(found.intent, training)))
      return found;
  }
  return null;
}

/**
 * The change that puts a suggestion away on every device. Once an intent is `applied`, the days so
 * far are settled and are not evidence again. Nor are days of rest missed training.
 */
export function answerChange({ kind, evidence = [] }, { profile, today }, applied) {
  const answered = (key, fields) => ({ [key]: { ...profile.answers?.[key], ...fields } });
  const kept = uniq(evidence.map((one) => one.slice(0, LIMITS.id))).slice(0, MOST_EVIDENCE);
  const answers = {
    ...profile.answers,
    ...answered(kind, {
      ...(kept.length && { evidence: kept }),
      ...(applied && { settledTo: today }),
    }),
    ...(applied?.type === 'rest' && answered('absence', { settledTo: applied.to })),
  };
  return patch('profile', profile, { answers });
}
