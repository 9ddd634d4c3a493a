// The conversation with the coach. Finished messages are records; this holds what is in flight.
import noop from 'lodash/noop.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AiFailure } from '../domain/ai/failures.js';
import { cancelChanges, confirmChanges } from '../domain/chat/actions.js';
import { linkedToPlan } from '../domain/chat/linking.js';
import {
  adviceTo,
  conversationOf,
  earlierPageEnd,
  newMessage,
  replyTo,
  timeAfter,
  unansweredIn,
} from '../domain/chat/messages.js';
import { withAllSeen } from '../domain/chat/planCards.js';
import { ChatInput, ChatLine, chatRequest } from '../domain/chat/request.js';
import { startedSessionIds } from '../domain/drafts/logDrafts.js';
import { safetyAdvice } from '../domain/health/safety.js';
import { libraryOf } from '../domain/library/library.js';
import { put } from '../domain/records/changes.js';
import { LIMITS } from '../domain/records/limits.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { trainingOf } from '../domain/suggestions/training.js';
import { toDay } from '../utils/days.js';
import { CHAT_KEPT } from './sync/pull.js';

const PAGE_SIZE = 30;
const GLANCE_MS = 3000;
const STOPPED = { status: 'stopped' };

const overwrites = (action) => Boolean(action?.before ?? action?.intent);

const AT_REST = {
  /** The reply as it streams in. */
  reply: null,
  /** Why the last reply failed, and whether only signing in again can mend that. */
  failure: null,
  needsSignIn: false,
  /** { cardId, changes } that take back a change of plan, until a session or log next changes. */
  undoable: null,
  /** Messages too old to be kept on the device, by id. */
  earlier: new Map(),
  /** Holds `loading`, an `error` sentence or `reachedStart`, as each applies. */
  paging: {},
};

export function createChatStore({ services, account, records, sync, drafts }) {
  const { ai, newId, now } = services;
  const settling = new Map();
  let exchange = null;

  const store = createStore(() => ({
    ...AT_REST,
    send,
    retry,
    stop: () => exchange?.stopper.abort(),
    /** `choices` are the card's switches: { unlinks, includesOwn }. */
    confirm: (cardId, choices) => settle(cardId, confirmChanges, choices),
    cancel: (cardId) => settle(cardId, cancelChanges),
    /** Takes back a tap that is still waiting for the server. */
    takeBack: (cardId) => settling.delete(cardId),
    undo: () => records.getState().commit(get().undoable?.changes ?? []),
    loadEarlier,
  }));
  const { getState: get, setState: set } = store;

  const conversation = () => conversationOf(records.getState().chatMessages);

  function training() {
    const held = records.getState();
    const startedIds = startedSessionIds(drafts.getState().all, held.loggedSessions);
    return trainingOf({ records: held, startedIds, today: toDay(now()) });
  }

  account.subscribe(({ user, status }, before) => {
    if (user?.uid === before.user?.uid && status !== 'deleting') return;
    exchange?.stopper.abort();
    exchange = null;
    set(AT_REST);
  });
  records.subscribe((held, before) => {
    const hasChanged = (kind) => held[kind] !== before[kind];
    if (get().undoable && ['plannedSessions', 'loggedSessions'].some(hasChanged))
      set({ undoable: null });
  });

  /** Resolves once the message is on the device, to whether it was taken. The reply follows. */
  async function send(typed) {
    if (exchange) return false;
    const text = v.parse(ChatInput, typed);
    const createdAt = timeAfter(conversation(), now());
    const question = newMessage({ id: newId(), role: 'user', text, createdAt });
    // The server advises too, but only if it can be reached.
    const advice = safetyAdvice(text);
    const messages = advice ? [question, adviceTo(question, advice)] : [question];
    const mine = beginExchange(question);
    try {
      await mine.commit(messages.map((message) => put('chatMessages', message)));
    } catch (error) {
      endExchange(mine);
      throw error;
    }
    answer(mine);
    return true;
  }

  function retry() {
    const question = !exchange && unansweredIn(conversation());
    if (question) answer(beginExchange(question));
  }

  // `commit` belongs to the athlete it was taken from, and refuses once they have signed out.
  function beginExchange(question) {
    exchange = { question, stopper: new AbortController(), commit: records.getState().commit };
    set({ reply: replyTo(question), failure: null });
    return exchange;
  }

  function endExchange(mine, failure) {
    if (exchange !== mine) return;
    exchange = null;
    set({
      reply: null,
      failure: failure?.message ?? null,
      needsSignIn: failure?.needsSignIn ?? false,
    });
  }

  const unsynced = () =>
    [...records.getState().pending.values()].filter(({ kind }) => kind !== 'chatMessages');

  /** The coach reads the server's copy, so whatever is newer here goes there first. */
  const pushUnlessStopped = (signal) =>
    new Promise((resolve) => {
      signal.addEventListener('abort', resolve);
      sync.getState().syncNow().then(resolve);
    });

  function requestFor(question) {
    const { profile, targets, loggedSessions, plannedSessions, exercises } = records.getState();
    return chatRequest(question, {
      conversation: conversation(),
      profile: profile.get(PROFILE_ID),
      targets,
      logs: [...loggedSessions.values()],
      sessions: [...plannedSessions.values()],
      library: libraryOf(exercises),
      // "Today" in a message retried after midnight still means the day it was written.
      today: toDay(Math.min(question.createdAt, now())),
      unsyncedLogs: unsynced().filter(({ kind }) => kind === 'loggedSessions').length,
    });
  }

  /** Streams the reply's text into the store, and gives the fields that it ends with. */
  async function receive({ question, stopper: { signal }, commit }) {
    // Withdrawn consent holds at once, even before the server has heard of it.
    if (!records.getState().profile.get(PROFILE_ID)?.aiConsentAt) throw new AiFailure('consent');
    if (unsynced().length > 0) await pushUnlessStopped(signal);
    if (signal.aborted) return STOPPED;
    let proposedAction = null;
    for await (const received of ai.stream('coachChat', requestFor(question), { signal })) {
      const { success, output: line } = v.safeParse(ChatLine, received);
      if (!success) throw new AiFailure('server');
      if (line.type === 'action') {
        const complete = line.proposedAction?.intent ? withAllSeen : linkedToPlan;
        proposedAction = line.proposedAction && complete(line.proposedAction, training());
        // The card was made from the server's copy, which may be ahead of this phone's.
        if (overwrites(proposedAction)) sync.getState().syncNow();
      } else if (line.type === 'advice') {
        await commit([put('chatMessages', adviceTo(question, line.text))]);
      } else if (line.type === 'retract') {
        set({ reply: { ...get().reply, text: '' } });
      } else if (line.type === 'text') {
        const text = (get().reply.text + line.text).trimStart();
        if (text.length > LIMITS.chatText) throw new AiFailure('model');
        set({ reply: { ...get().reply, text } });
      }
    }
    if (signal.aborted) return STOPPED;
    return { proposedAction, actionState: proposedAction ? 'pending' : 'none' };
  }

  async function answer(mine) {
    let failure = null;
    const noteFailure = (error) => {
      failure = error;
      return { status: 'failed' };
    };
    const ending = await receive(mine).catch(noteFailure);
    if (exchange !== mine) return;
    await mine.commit([put('chatMessages', { ...get().reply, ...ending })]).catch(noteFailure);
    endExchange(mine, failure);
  }

  /** A second tap, on either button, joins the first. */
  function settle(cardId, changesFor, choices) {
    if (!settling.has(cardId)) {
      const tap = { changesFor, choices };
      settling.set(cardId, tap);
      tap.work = settleOnce(cardId, tap).finally(
        () => settling.get(cardId) === tap && settling.delete(cardId),
      );
    }
    return settling.get(cardId).work;
  }

  const messageById = (id) => records.getState().chatMessages.get(id) ?? get().earlier.get(id);

  /**
   * Another phone may have answered the card or changed its log. Resolves to whether this one has
   * caught up. Only what would overwrite a record waits out a slow connection.
   */
  function catchUp({ patiently }) {
    const { online, syncNow } = sync.getState();
    if (!online) return false;
    return new Promise((resolve) => {
      const stopTimer = patiently ? noop : services.schedule(() => resolve(false), GLANCE_MS);
      syncNow().then(() => {
        stopTimer();
        resolve(sync.getState().phase !== 'waiting');
      });
    });
  }

  /** Resolves to the card's state afterwards. */
  async function settleOnce(cardId, tap) {
    const { commit } = records.getState();
    const patiently =
      tap.changesFor === confirmChanges && overwrites(messageById(cardId)?.proposedAction);
    const caughtUp = await catchUp({ patiently });
    const card = messageById(cardId);
    if (card?.actionState !== 'pending' || settling.get(cardId) !== tap) return card?.actionState;
    const { loggedSessions: logs, exercises, profile } = records.getState();
    const changes = tap.changesFor(card, {
      logs,
      caughtUp,
      choices: tap.choices,
      training: card.proposedAction.intent && training(),
      library: libraryOf(exercises),
      division: profile.get(PROFILE_ID).division,
      today: toDay(now()),
      now: now(),
    });
    const undo = await commit(changes);
    const settled = messageById(cardId);
    if (card.proposedAction.intent && settled?.actionState === 'confirmed') {
      const cancelled = put('chatMessages', { ...settled, actionState: 'cancelled' });
      set({ undoable: { cardId, changes: [...undo, cancelled] } });
    }
    if (get().earlier.has(cardId)) set({ earlier: new Map(get().earlier).set(cardId, settled) });
    return settled?.actionState;
  }

  async function withEarlierPage(shown) {
    const before = earlierPageEnd(shown.values());
    const page = await sync.getState().loadEarlierChat({ before, limit: PAGE_SIZE });
    return {
      earlier: new Map([...page.map((message) => [message.id, message]), ...shown]),
      paging: { reachedStart: page.length < PAGE_SIZE },
    };
  }

  /** Fetches the page before the oldest message shown, if there can be one. */
  async function loadEarlier() {
    const { chatMessages } = records.getState();
    const { loading, reachedStart } = get().paging;
    if (loading || reachedStart || chatMessages.size < CHAT_KEPT) return;
    const paging = { loading: true };
    set({ paging });
    // The device's messages are held too, so that no hole opens as it lets its oldest go.
    const next = await withEarlierPage(new Map([...get().earlier, ...chatMessages])).catch(
      (error) => ({ paging: { error: error.message } }),
    );
    const isSameAthlete = get().paging === paging;
    if (isSameAthlete) set(next);
  }

  return store;
}
