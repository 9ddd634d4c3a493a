// Chat messages. The coach's ids derive from the message they answer, so a retry or a repeated
// Confirm replaces a record and never adds one.
import sortBy from 'lodash/sortBy.js';

export const newMessage = (fields) => ({
  role: 'assistant',
  text: '',
  status: 'sent',
  proposedAction: null,
  actionState: 'none',
  ...fields,
});

export const adviceTo = (question, text) =>
  newMessage({ id: `${question.id}-advice`, text, createdAt: question.createdAt + 1 });

export const replyTo = (question) =>
  newMessage({ id: `${question.id}-reply`, createdAt: question.createdAt + 2 });

/** It sorts straight after its card, where the athlete is looking. */
export const doneFor = (card) =>
  newMessage({ id: `${card.id}-done`, text: 'Done', createdAt: card.createdAt });

export const isAdvice = (message) => message.id.endsWith('-advice');
export const isDone = (message) => message.id.endsWith('-done');

const inOrder = (messages) => sortBy([...messages], ['createdAt', 'id']);

/** The messages of a Map in order. A card with a "Done" was confirmed, whatever another phone tapped. */
export const conversationOf = (messages) =>
  inOrder(messages.values()).map((message) =>
    message.proposedAction &&
    message.actionState !== 'confirmed' &&
    messages.has(doneFor(message).id)
      ? { ...message, actionState: 'confirmed' }
      : message,
  );

/** The record of the athlete's complaint about a reply, with the question that it answered. */
export function reportOf(reply, { conversation, reason, note, now }) {
  const question = conversation.find((message) => replyTo(message).id === reply.id);
  return {
    id: reply.id,
    reason,
    note: note.trim(),
    question: question?.text,
    reply: reply.text,
    createdAt: now,
  };
}

/** Where the page before these messages ends. A card and its "Done" share a moment, so it overlaps. */
export const earlierPageEnd = (messages) => inOrder(messages)[0].createdAt + 1;

const ROOM_FOR_ANSWERS_MS = 3;

/** A time after the whole conversation, even when another phone's clock ran ahead of this one. */
export const timeAfter = (conversation, now) =>
  Math.max(now, (conversation.at(-1)?.createdAt ?? 0) + ROOM_FOR_ANSWERS_MS);

/** The athlete's last message, when its reply failed, or was stopped or lost before it began. */
export function unansweredIn(conversation) {
  const question = conversation.findLast(({ role }) => role === 'user');
  if (!question) return null;
  const replyId = replyTo(question).id;
  const reply = conversation.findLast(({ id }) => id === replyId);
  const began = reply?.text || reply?.proposedAction;
  return began && reply.status !== 'failed' ? null : question;
}
