// A request asks the stand-in for a fault, pace or server with a tag in its last message, such as
// `[model fault=length from=2027-01-11]` typed into a focus note. docs/stand-in.md lists them.
import { HOST, PORTS } from '../ports.js';

export const STAND_IN = {
  baseUrl: `http://${HOST}:${PORTS.model}/v1`,
  name: 'stand-in',
  apiKey: 'stand-in-key',
};

export const modelTag = (wishes) =>
  `[model ${Object.entries(wishes)
    .map((pair) => pair.join('='))
    .join(' ')}]`;

export const MODEL_TAG = / ?\[model ([^\]]*)\]/;

export function readModelTag(text) {
  const [, pairs = ''] = MODEL_TAG.exec(text) ?? [];
  return Object.fromEntries(new URLSearchParams(pairs.replaceAll(' ', '&')));
}

/** A tag of its own for one test: `calls()` lists the requests that carried it, `lift()` ends it. */
export function watchModel(wishes = {}) {
  const key = crypto.randomUUID().slice(0, 8);
  const address = `${STAND_IN.baseUrl}/tags/${key}`;
  return {
    tag: modelTag({ ...wishes, key }),
    calls: async () => (await fetch(address)).json(),
    lift: async () => (await fetch(address, { method: 'DELETE' })).json(),
  };
}
