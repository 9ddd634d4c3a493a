// Takes a model's thinking out of its text as it streams. The SDK's own middleware knows one tag,
// and has to be told beforehand whether the server's template has already opened it.

const NAMES = '(?:\\w+:)?(?:think|thinking|thought|reasoning)';
const OPENS = `<${NAMES}>|\\[THINK\\]|◁think▷|<\\|channel\\|?>(?:analysis|thought)`;
const CLOSES = `</${NAMES}>|\\[/THINK\\]|◁/think▷|<channel\\|>|<\\|channel\\|>final<\\|message\\|>`;
const TAG = new RegExp(`(${OPENS})|${CLOSES}`, 'i');
const PERHAPS_A_TAG = /[<[◁]\S{0,30}$/;

// Text that opens like this is held back until it proves to be the answer, which only delays it.
const SOUNDS_LIKE_THINKING =
  /^\s*((ok|okay|alright|first|so)[,.](?! here)|hmm|thinking|let['’]s |(we|i) (need|are|should|must)\b|the (user|athlete)\b|user\b)/i;
const ENOUGH_TO_TELL = /\S\s+\S+\s+\S|\S{12}/;

/**
 * `push(text)` and `end()` each give the parts to pass on: { type: 'text', text }, or
 * { type: 'retract' } when what was passed on turns out to have been thinking. `model` remembers a
 * server that sends only the closing tag, so that its later answers are held back from the start.
 */
export function createThinkingFilter(model) {
  let pending = '';
  let isThinking = false;
  let isInDoubt = true;
  let hasSpoken = false;

  function say(length) {
    const text = pending.slice(0, length);
    pending = pending.slice(length);
    const words = hasSpoken ? text : text.trimStart();
    if (isThinking || !words) return [];
    hasSpoken = true;
    return [{ type: 'text', text: words }];
  }

  function passTag({ 0: tag, 1: opens, index }) {
    const wasNeverOpened = !opens && !isThinking;
    const retraction = wasNeverOpened && hasSpoken ? [{ type: 'retract' }] : [];
    if (wasNeverOpened) {
      model.thinksUntagged = true;
      isThinking = true;
      hasSpoken = false;
    }
    const parts = say(index);
    pending = pending.slice(tag.length);
    isThinking = Boolean(opens);
    isInDoubt = false;
    return [...retraction, ...parts];
  }

  return {
    push(text) {
      pending += text;
      const parts = [];
      for (let tag = TAG.exec(pending); tag; tag = TAG.exec(pending)) parts.push(...passTag(tag));
      isInDoubt &&=
        model.thinksUntagged || !ENOUGH_TO_TELL.test(pending) || SOUNDS_LIKE_THINKING.test(pending);
      if (isInDoubt) return parts;
      return [...parts, ...say(PERHAPS_A_TAG.exec(pending)?.index ?? pending.length)];
    },

    /** Call it only for an answer that ended of its own accord: one cut short may be all thought. */
    end: () => say(pending.length),
  };
}
