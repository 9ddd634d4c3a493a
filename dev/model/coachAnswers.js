// The stand-in coach's answers to common questions. Every figure comes from the context it is sent.
import { addDays, formatDay } from '../../src/utils/days.js';
import { countOf, listOf } from '../../src/utils/words.js';
import { STATION_TIPS, STOCK_ANSWERS } from './coachTips.js';
import { daysIn } from './coachWords.js';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');
const bullets = (texts) => texts.filter(Boolean).map((text) => `- ${text}`);
const inSentence = (name) => ({ '1 km run': 'running', SkiErg: name })[name] ?? name.toLowerCase();

const itemBullets = ({ items = [], groups = [] }) =>
  bullets(
    items.map(({ exercise, work, group }) => {
      const inTurn = groups.find(({ id }) => id === group)?.work;
      return [exercise, work && `: ${work}`, inTurn && ` (${inTurn})`].filter(Boolean).join('');
    }),
  );

function nextUp({ plan }, after) {
  const next = plan.find(({ date, state }) => date > after && state === 'toCome');
  return next
    ? `Next up is **${next.title}** on ${formatDay(next.date)}.`
    : 'You can build a block on the Plan tab.';
}

function planFor(day, context) {
  const sessions = context.plan.filter(({ date, state }) => date === day && state !== 'skipped');
  const when = day === context.today ? 'today' : 'tomorrow';
  if (sessions.length === 0) return `Nothing is planned ${when}. ${nextUp(context, day)}`;
  return lines(
    sessions.flatMap((session) => [
      `You have **${session.title}** ${when}` +
        (session.minutes ? `, about ${session.minutes} min` : '') +
        (session.state === 'logged' ? ', and it is already logged.' : '.'),
      ...itemBullets(session),
    ]),
  );
}

const PACING = {
  'Compromised run': ['compromised', 'Hold back in the first round, so the last is as quick.'],
  Stations: ['compromised', 'Work at an effort you could repeat, and keep the breaks short.'],
  Strength: [null, 'Leave two good reps in reserve on every set.'],
  hard: ['threshold', 'Make the first repeat your slowest.'],
  easy: ['easy', 'You should be able to talk in full sentences.'],
};

function paceToday(context) {
  const { plan, runPaces, today } = context;
  const session = plan.find(({ state }) => state === 'today');
  if (!session) {
    const easy = runPaces.easy ? `about **${runPaces.easy}**` : 'talking pace';
    return `Nothing is left to do today. If you run, keep it to ${easy}. ${nextUp(context, today)}`;
  }
  const [zone, advice] = PACING[session.type] ?? PACING[session.intensity] ?? PACING.easy;
  const main = (session.items ?? []).filter(({ work }) => work && !work.endsWith('easy'));
  const planned = /\d+:\d\d\/(km|mi)/.exec(main.map(({ work }) => work).join())?.[0];
  const pace = planned ?? runPaces[zone];
  return lines(
    `Today is **${session.title}**. ${pace ? `Run at about **${pace}**. ` : ''}${advice}`,
    itemBullets({ ...session, items: main }),
  );
}

function paceRace({ scoreboard: { rows } }) {
  const [race, ...parts] = rows;
  return lines(
    `For **${race.target}**, aim at these splits:`,
    bullets(parts.map(({ name, target }) => `${name}: **${target}**`)),
    'Run the first kilometre no faster than the rest.',
  );
}

function nextTest({ scoreboard }) {
  const row = scoreboard.rows.find(({ name }) => name === scoreboard.nextTest);
  return row
    ? `Time your **${row.name}** next (${row.raceStandard}). It will say most about your finish.`
    : 'Everything you can time alone has a time. Retest your largest gap every few weeks.';
}

function biggestGap(context) {
  const timed = context.scoreboard.raceDayGaps.filter(({ costs, assumed }) => costs && !assumed);
  const [first, ...rest] = timed.slice(0, 3);
  if (!first) return `Nothing you have timed is behind target. ${nextTest(context)}`;
  const next = rest.map(({ name, costs }) => `${inSentence(name)} at **${costs}**`);
  return (
    `Your biggest gap is ${inSentence(first.name)}: **${first.costs}** over the race.` +
    (next.length ? ` After that, ${listOf(next)}.` : '')
  );
}

function onTrack(context) {
  const { projection, rows } = context.scoreboard;
  if (!projection) return `I need more times before I can project a finish. ${nextTest(context)}`;
  const { finish, likely, gapToGoal } = projection;
  const { daysToRace } = context.profile;
  return lines(
    `Your times point to **${finish}** (likely ${likely}). Against your goal of ` +
      `${rows[0].target}, that is **${gapToGoal}**.` +
      (daysToRace > 0 ? ` You have ${countOf(daysToRace, 'day')} to go.` : ''),
    biggestGap(context),
  );
}

function reviewWeek(context, words) {
  const { thisWeek, lastWeek, logs, today } = context;
  const week = /last week/.test(words) || thisWeek.sessions === 0 ? lastWeek : thisWeek;
  if (week.sessions === 0) return `I can’t see any training that week. ${nextUp(context, today)}`;
  const noted = logs.find(
    ({ date, debrief }) => debrief?.note && date >= week.from && date < addDays(week.from, 7),
  );
  const opening = week === thisWeek ? 'This week you have logged' : 'Last week you logged';
  return lines(
    `${opening} **${countOf(week.sessions, 'session')}**.`,
    bullets([
      week.time && `Training time: **${week.time}**`,
      week.running && `Running: **${week.running}**`,
      week.averageRpe && `Average RPE: **${week.averageRpe}**`,
      week.averageSleepHours && `Average sleep: **${week.averageSleepHours} h**`,
    ]),
    noted && `On ${formatDay(noted.date, 'EEEE')} you wrote: “${noted.debrief.note}”`,
    week.averageSleepHours < 7 && 'Sleep is short, so keep the easy days easy.',
    nextUp(context, today),
  );
}

function weekAhead(context) {
  const coming = context.plan.filter(({ date }) => date < addDays(context.today, 7));
  if (coming.length === 0)
    return `Nothing is planned for 7 days. ${nextUp(context, context.today)}`;
  return lines(
    'Your next 7 days:',
    bullets(coming.map(({ date, title }) => `${formatDay(date)}: **${title}**`)),
  );
}

function standards({ scoreboard, profile }) {
  return lines(
    `In **${profile.division}**, each station follows a 1 km run:`,
    bullets(scoreboard.rows.slice(2).map(({ name, raceStandard }) => `${name}: ${raceStandard}`)),
  );
}

function station({ name, tips }, { scoreboard }) {
  const row = scoreboard.rows.find((each) => each.name === name);
  const onRaceDay =
    row.latestKind === 'fresh' && row.onRaceDay ? ` fresh, or ${row.onRaceDay} on race day` : '';
  const latest = row.latest ? `your best is **${row.latest}**${onRaceDay}` : 'you have no time yet';
  return lines(`${name}: ${latest}, and the target is **${row.target}**.`, bullets(tips));
}

function whatWasLogged({ logs, today }, words) {
  const day = daysIn(words, today).days[0] ?? logs[0]?.date ?? today;
  const found = logs.filter(({ date }) => date === day);
  if (found.length === 0) return `I can’t see a log on ${formatDay(day)}.`;
  return lines(
    found.flatMap((log) => [`On ${formatDay(day)}: **${log.title}**.`, ...itemBullets(log)]),
  );
}

function whatWasMissed({ missed }) {
  if (!missed) return 'You have missed nothing in the last 7 days.';
  return lines(
    'In the last 7 days you did not do:',
    bullets(missed.map(({ date, title }) => `${formatDay(date)}: **${title}**`)),
  );
}

function phasesAhead({ blocks }) {
  const phased = blocks.find(({ phases }) => phases);
  return phased ? `**${phased.name}**: ${phased.phases}.` : 'Your sessions have no phases.';
}

const TOPICS = [
  [/\b(did|have) i miss/, whatWasMissed],
  [/\bphases?\b|\bwhen\b.*\btaper\b/, phasesAhead],
  ...STOCK_ANSWERS.map(([words, answer]) => [words, () => answer]),
  [/\b(did|have) i (do|done|log)|\blast (session|workout|log)\b/, whatWasLogged],
  [/\bsplits\b|\bpac(e|ing)\b.*\brace\b|\brace (pac|plan|strategy)/, paceRace],
  [/\bpac(e|es|ing)\b|\bhow (fast|hard)\b/, paceToday],
  [/\btomorrow/, (context) => planFor(addDays(context.today, 1), context)],
  [/\bgaps?\b|\blosing\b|\bweak|\b(focus|work) on\b/, biggestGap],
  [/\bweights?\b|\bstandards?\b|\bhow heavy\b|\bloads?\b/, standards],
  [/\btest\b/, nextTest],
  ...STATION_TIPS.map((each) => [each.words, (context) => station(each, context)]),
  [/\bon track\b|\bgoal\b|\bproject|\bpredict|\bfinish\b|\bready\b|\bhow am i\b/, onTrack],
  [/\btoday|\btonight/, (context) => planFor(context.today, context)],
  [/\bnext\b|\bcoming\b|\bahead\b|\bplan|\bschedule/, weekAhead],
  [/\bweek\b|\bsleep|\btired\b|\brecover|\brpe\b|\bpatterns?\b/, reviewWeek],
];

const WHAT_I_KNOW = lines(
  'I can answer from your plan, logs and scoreboard. Try one of these:',
  bullets([
    'What’s on today?',
    'Where am I losing the most time?',
    'Review my week',
    'Log 1 km row in 4:05',
    'Move today’s session to tomorrow',
  ]),
);

export function answerQuestion(words, context) {
  const [, answer] = TOPICS.find(([pattern]) => pattern.test(words)) ?? [];
  return answer ? answer(context, words) : WHAT_I_KNOW;
}
