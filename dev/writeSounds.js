// `node dev/writeSounds.js`: writes the timer's beeps into assets/.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const FADE_SEC = 0.01;
const BEEPS = { count: { hertz: 880, seconds: 0.14 }, go: { hertz: 1320, seconds: 0.55 } };

const words = (Type, ...values) => Buffer.from(new Type(values).buffer);
const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), words(Uint32Array, body.length), body]);
};

for (const [name, { hertz, seconds }] of Object.entries(BEEPS)) {
  const samples = Array.from({ length: seconds * RATE }, (_, index) => {
    const sec = index / RATE;
    const loudness = Math.min(1, sec / FADE_SEC, (seconds - sec) / FADE_SEC);
    return 28_000 * loudness * Math.sin(2 * Math.PI * hertz * sec);
  });
  const mono16Bit = [
    words(Uint16Array, 1, 1),
    words(Uint32Array, RATE, RATE * 2),
    words(Uint16Array, 2, 16),
  ];
  const wave = [
    Buffer.from('WAVE'),
    chunk('fmt ', ...mono16Bit),
    chunk('data', words(Int16Array, ...samples)),
  ];
  writeFileSync(`assets/${name}.wav`, chunk('RIFF', ...wave));
}
