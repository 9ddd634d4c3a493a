// What both log forms share: which log is open, its draft, and saving it.
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { logDraftKey } from '../domain/drafts/logDrafts.js';
import { newLog } from '../domain/logs/logForm.js';
import { newsOf } from '../domain/logs/remarks.js';
import { put, remove } from '../domain/records/changes.js';
import { timedLog } from '../domain/timer/timedLog.js';
import { nextPaint } from '../utils/nextPaint.js';
import { useDraft } from './useDraft.js';
import { useNotice } from './useNotice.js';
import { useProfile, useRecord, useItemFormat } from './useRecords.js';
import { useSave } from './useSave.js';
import { useScoreboardNow } from './useScoreboard.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

/**
 * `formFrom(log, planned)` opens the form, given the planned session of a new log, and `readForm`
 * reads it. Its `errors` and `problem` are shown from the first attempt to save. `onSaved(log)`
 * leaves the screen in place of going back.
 */
export function useLogDraft({ name, params = {}, formFrom, readForm, onSaved }) {
  const { logId, plannedSessionId, workoutId, date } = params;
  const navigation = useNavigation();
  const { newId, now, records, timer } = useStores();
  const today = useToday();
  const itemFormat = useItemFormat();
  const save = useSave();
  const notify = useNotice();
  const scoreboardNow = useScoreboardNow();
  const { division } = useProfile();
  const stored = useRecord('loggedSessions', logId);
  const planned = useRecord('plannedSessions', plannedSessionId);
  const [timed] = useState(
    () => workoutId && timedLog(timer.getState().timing, itemFormat.library),
  );
  const [attempted, setAttempted] = useState(false);
  const leaving = useRef(false);

  function openForm(before) {
    // What was typed outlives the log or the session that it began from.
    if (before && (logId ? !stored : plannedSessionId && !planned)) return before;
    const begun = pick(before?.log, 'id', 'date', 'createdAt');
    return formFrom(
      stored ??
        timed?.log ?? {
          ...newLog({ id: newId(), now: now(), today: date ?? today, planned }),
          ...begun,
        },
      planned,
    );
  }

  const draft = useDraft(logDraftKey(name, params), openForm, {
    record: stored,
    // It was another workout's, or the app closed between saving a new log and clearing its draft.
    isSpent: ({ log }) =>
      workoutId ? log.id !== workoutId : !logId && records.getState().loggedSessions.has(log.id),
  });
  const read = (fields) =>
    readForm({ ...draft.form, ...fields }, { today, division, itemFormat, before: stored });

  async function leaveWith(change, notice) {
    // A second tap would replace the first one's Undo, and go back twice.
    if (leaving.current) return false;
    leaving.current = true;
    leaving.current = await save([change], notice);
    if (!leaving.current) return false;
    draft.finish();
    if (onSaved) onSaved(change.record);
    else navigation.goBack();
    return true;
  }

  /** The log that the form holds, with these of its `fields` replaced. Else it shows what is wrong. */
  function check(fields) {
    const { value } = read(fields);
    if (!value) setAttempted(true);
    return value;
  }

  async function submit(fields) {
    const value = check(fields);
    if (!value) return false;
    const before = scoreboardNow();
    // The version that was opened: if another device has edited it since, that edit is kept too.
    const { writeId } = draft.form.log;
    if (!(await leaveWith(put('loggedSessions', { ...value, writeId })))) return false;
    await nextPaint();
    const { message, isBest } = newsOf(value, { before, after: scoreboardNow(), division });
    notify({ message, ...(isBest && { icon: 'trophy', tone: 'behind' }) });
    return true;
  }

  const { errors, problem } = attempted ? read() : {};
  return {
    draft,
    timed,
    errors,
    problem,
    check,
    submit,
    setLog: (fields) => draft.change(({ log }) => ({ log: { ...log, ...fields } })),
    deleteLog:
      stored &&
      (() => leaveWith(remove('loggedSessions', stored), { message: 'Log deleted', undo: true })),
  };
}
