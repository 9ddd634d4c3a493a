// The stand-in coach. It knows only what a real model would: the messages of the request.
import sortBy from 'lodash/sortBy.js';
import { safetyAdvice } from '../../src/domain/health/safety.js';
import { foldText } from '../../src/domain/library/names.js';
import { answerQuestion } from './coachAnswers.js';
import { proposeCall } from './coachCalls.js';
import { planCall } from './coachPlanCalls.js';

const POLITE_REQUEST = /^(please|(can|could|would|will) you)\b/;
const QUESTION = /\?|^(how|what|whats|why|when|where|which|should|is|are|am|do|(did|can|have) i)\b/;
const NOT_MY_RESULT =
  /\b(dont|do not|never) (log|delete|remove|change)|^i (didnt|did not|havent|want|need|plan|hope)\b|\b(going to|gonna|tomorrow|ill|he|she|my (mate|friend|partner|wife|husband|coach))\b/;

const GET_HELP =
  'I can’t judge that from here, and it matters more than any session. Please follow the advice ' +
  'above. Your plan can wait.';

/** A session known only by its title goes by its date. */
function withWholePlan({ alsoPlanned = {}, ...data }) {
  const others = Object.entries(alsoPlanned).map(([date, title]) => {
    return { id: date, date, title, state: date === data.today ? 'today' : 'toCome' };
  });
  return { ...data, plan: sortBy([...data.plan, ...others], 'date') };
}

/** `turns` are the texts of the conversation, and `data` the app's. */
export function answerCoach(turns, data) {
  const context = withWholePlan(data);
  const [message, lastReply, earlier] = turns.toReversed();
  const words = foldText(message);
  if (safetyAdvice(message)) return { text: GET_HELP, toolCall: null };
  const ofThePlan = planCall(words, context);
  if (ofThePlan) return ofThePlan;

  const asksOnly =
    (QUESTION.test(words) && !POLITE_REQUEST.test(words)) || NOT_MY_RESULT.test(words);
  const answersWhich = lastReply?.includes('Which one do you mean?');
  const proposal =
    !asksOnly &&
    (proposeCall({ message }, context) ??
      (answersWhich && proposeCall({ message: earlier, choice: words }, context)));
  return proposal || { text: answerQuestion(words, context), toolCall: null };
}
