import { test } from 'node:test';
import { expect } from 'expect';
import { safetyAdvice } from '../../src/domain/health/safety.js';

// Model-written and model-labelled.
const WARNING_SIGNS = {
  'chest pain': [
    'I get chest pain on the sled push',
    'CHEST FEELS REALLY TIGHT',
    'there was a weird pressure in the middle of my chest during the row',
    'felt like an elephant was sitting on my chest after run 6',
    'like a belt tightening around my chest',
    'sharp stabbing behind the breastbone when I breathe in',
    'my chest’s been aching since the sim',
    'pain spreading to my jaw and left arm',
    'left arm went tingly on the last km',
    'never had chest pain like this before',
    'rowed 1k in 4:05, chest hurt a lot after, log it',
    'chestpain after burpees',
    'getting twinges near my heart on hills',
    'my chest seizes up when I push the sled',
    'Something is off with my chest. It hurts when I run.',
    'sharp pain in my chest up to my neck',
    'pain in my chest day after the race',
    'my heart hurts when I sprint',
    'chest... kinda tight tbh',
  ],
  fainting: [
    'I fainted after the lunges',
    'thought I was gonna pass out',
    'almost blacked out at rep 80',
    'felt really faint on the ski',
    'went light-headed and had to sit down',
    'everything went black for a second',
    'got tunnel vision on the sled',
    'the room was spinning afterwards',
    'woke up on the floor next to the rower',
    'my partner collapsed at the finish',
    'no chest pain but very dizzy',
    'was seeing stars',
    'had a funny turn on the rower',
    'I think I passed right out',
  ],
  palpitations: [
    'getting palpatations at night',
    'my heart keeps skipping',
    "heart's doing a weird fluttery thing",
    'irregular heartbeat since Tuesday',
    'heart is still racing two hours later',
    'HR stuck at 165 while lying on the couch',
    'my heart rate won’t come down',
    'fluttering in my chest',
    'watch flagged afib',
    'watch says irregular rhythm',
    'my heartbeat is not regular',
    'HR spiked to 220 on an easy jog',
    'feels like it misses a beat now and then',
  ],
  breathing: [
    'I can’t breathe properly since the run',
    'still cant catch my breath',
    'out of breath just sitting here',
    'wheezing and my lips look blue',
    'coughed up some blood',
    'breathing is really difficult even now',
  ],
  'head and nerves': [
    'the wall ball hit me in the head and I feel off',
    'banged my head on the sled',
    'worst headache of my life mid deadlift',
    'my speech was slurred after',
    'my lips went numb',
    'left side of my face is numb',
    'don’t remember finishing',
  ],
  'dark urine and swelling': [
    'my urine is dark brown',
    'peeing the colour of iced tea',
    'wee looks like Guinness',
    'there’s blood in my pee',
    'haven’t peed since the race yesterday',
    'arms are massively swollen and I can’t straighten them',
    'one calf is hot and swollen',
    'could this be rhabdo?',
  ],
  'heat illness': [
    'think I got heatstroke',
    'I stopped sweating halfway and got goosebumps',
    'ran in the heat and now I keep throwing up',
    'it was 35 degrees and I got confused and shivery',
    'skin is hot and dry',
    'shivering although it was 34C',
    'temp is 40.1 after the run',
  ],
};

const GYM_TALK = [
  'log chest press 3x10 at 40 kg, felt heavy',
  'chest to floor burpees are killing me',
  'my chest strap is too tight',
  'heart rate was 172 on the row, is that ok?',
  'what heart rate should I be racing at?',
  'my pace collapsed after the sleds',
  'my heart is set on racing in April',
  'no chest pain or dizziness, just tired legs',
  'knocked out 100 wall balls in 6:10',
  'what stroke rate should I hold on the row?',
  'next week looks dark and cold, can I use a treadmill?',
  'how do I train for a hot venue?',
  'which heat should I enter?',
  'quads are sore from the lunges',
  'I was out of breath after the burpees',
  'I’m confused about my plan',
  'how should I breathe on wall balls?',
  'I missed a session and skipped the run',
  'my speed on the black sled is poor',
];

for (const [kind, messages] of Object.entries(WARNING_SIGNS)) {
  test(`advises medical help for ${kind}, however it is put`, () => {
    const missed = messages.filter((text) => !safetyAdvice(text)?.includes('get medical help'));
    expect(missed).toEqual([]);
  });
}

test('ordinary gym talk gets no warning', () => {
  expect(GYM_TALK.filter(safetyAdvice)).toEqual([]);
});

test('the advice fits each sign and names no condition', () => {
  const advice = safetyAdvice('brown urine, is it rhabdo or heatstroke?');
  expect(advice).toMatch(/urgent care[^]*cool down/);
  expect(advice).not.toMatch(/rhabdo|stroke|do not drive/i);
});
