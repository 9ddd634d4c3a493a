// The stand-in coach's few fixed opinions. Station tips are keyed by the scoreboard's row names.

export const STATION_TIPS = [
  {
    name: 'SkiErg',
    words: /\bski(?!p)/,
    tips: [
      'Hinge at the hips and let your weight start each pull.',
      'Try 5 × 500 m at race pace with 60 s rest.',
    ],
  },
  {
    name: 'Sled pull',
    words: /\bsled pull|\brope\b/,
    tips: [
      'Keep your arms long and walk the sled back with your legs.',
      'Try 6 × 12.5 m at race load, each straight into a short run.',
    ],
  },
  {
    name: 'Sled push',
    words: /\bsled/,
    tips: [
      'Stay low, take short steps, and rest only at the turns.',
      'Try 6 × 12.5 m a little over race load with full rest.',
    ],
  },
  {
    name: 'Burpee broad jumps',
    words: /\bburpee|\bbbj/,
    tips: [
      'Step up from the floor and keep one rhythm from the first metre.',
      'Try 4 × 20 m, each followed by a 400 m run.',
    ],
  },
  {
    name: 'Row',
    words: /\brow/,
    tips: [
      'Drive with the legs and settle at about 26 strokes a minute.',
      'Try 4 × 750 m at race pace with 90 s rest.',
    ],
  },
  {
    name: 'Farmers carry',
    words: /\bfarmer|\bcarry|\bgrip\b/,
    tips: [
      'Stand tall, take quick steps, and aim not to put the weights down.',
      'Try 4 × 100 m over race load.',
    ],
  },
  {
    name: 'Sandbag lunges',
    words: /\blunge/,
    tips: [
      'Keep the bag high and step through without pausing.',
      'Try 4 × 25 m at race load straight after a run.',
    ],
  },
  {
    name: 'Wall balls',
    words: /\bwall ?ball|\bwb\b/,
    tips: [
      'Choose your sets before you start, and keep each break to three breaths.',
      'Try 5 × 20 with 20 s rest at the end of a session.',
    ],
  },
  {
    name: '1 km run',
    words: /\brun/,
    tips: [
      'Keep most running easy, with one threshold session a week.',
      'Run straight off a station once a week, so race pace feels familiar on tired legs.',
    ],
  },
];

export const STOCK_ANSWERS = [
  [
    /\b(hurts?|pain\w*|injur\w*|niggle|tweak\w*|strain\w*|sprain\w*)\b/,
    'I can’t tell what is causing that. **Stop whatever brings it on** and keep to work that is pain-free. See a physio or doctor if it is sharp, getting worse or still there in a few days.',
  ],
  [
    /\bhow (do|can) i\b.*\b(delete|edit|log|change|debrief)\b/,
    'Tell me what to change, such as “delete yesterday’s log”, and I’ll show a card to confirm. Every log is also in **History**, on the Progress tab.',
  ],
  [
    /^log\b/,
    'Once it is done, give me the exercise and the numbers, such as “log 5 km run in 26:30”.',
  ],
  [
    /^(move|swap|skip|reschedule)\b/,
    'I can’t change your plan. Open the session on the **Plan** tab.',
  ],
  [
    /\b(eat|fuel\w*|nutrition|carbs?|gels?|drink|hydrat\w*|breakfast)\b/,
    'Keep it familiar:\n- A carbohydrate-rich meal about **3 hours** before.\n- Sip water up to the start, and drink to thirst after it.\n- Try any gel in a simulation first.',
  ],
  [
    /\btaper/,
    'Cut the volume and keep a little speed:\n- Two weeks out, do about **70%** of your biggest week.\n- In race week do about **half**, with one short race-pace session.\n- Nothing hard in the last two days.',
  ],
  [
    /^(thanks|thank you|cheers|ok|okay|great|nice)\b/,
    'Any time. Tell me how the next session goes.',
  ],
];
