// The guards that generateBlock and coachChat share, each run against both.
import { after, test } from 'node:test';
import { expect } from 'expect';
import countBy from 'lodash/countBy.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { STAND_IN, watchModel } from '../../dev/model/faults.js';
import { PROVIDER_ERROR } from '../../dev/model/wire.js';
import { HOST, PORTS, PROJECT_ID } from '../../dev/ports.js';
import { admin, seedAthlete } from '../../dev/seed.js';
import { createModel } from '../../functions/src/ai/provider.js';
import { allowanceOf } from '../../src/domain/ai/allowance.js';
import { serveAiFunctions } from '../support/aiFunctions.js';
import { eventually } from '../../dev/waiting.js';
import { expired } from '../support/tokens.js';

const DAY_MS = 86_400_000;
const block = requestFor(ATHLETES[0], '2027-01-11');
const BODIES = {
  generateBlock: (words) => ({ ...block, slots: block.slots.slice(0, 1), focusNote: words }),
  coachChat: (words) => ({
    format: block.format,
    messageId: 'm1',
    message: words,
    today: '2027-01-11',
    units: block.units,
  }),
};

const served = await serveAiFunctions();
after(served.close);

const newAthlete = (aiConsentAt = 1) => seedAthlete({ changes: onboardedAthlete({ aiConsentAt }) });
const accountOf = ({ uid }) => admin.firestore.doc(`users/${uid}`);
const usedBy = async (athlete) => (await accountOf(athlete).get()).get('aiUsage')?.used ?? 0;

function withSettings(t, settings) {
  Object.assign(process.env, settings);
  t.after(() => Object.keys(settings).forEach((variable) => delete process.env[variable]));
}

const post = (name, { idToken }, body) =>
  fetch(`${served.url}/${name}`, {
    method: 'POST',
    headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });

async function endingOf(response) {
  const text = await response.text();
  return { status: response.status, text, ...JSON.parse(text.trim().split('\n').at(-1)) };
}

for (const [name, bodyWith] of Object.entries(BODIES)) {
  const call = (athlete, body) => post(name, athlete, body).then(endingOf);

  function question(wishes) {
    const model = watchModel({ pace: 50_000, ...wishes });
    return { model, body: bodyWith(`Why is my left knee sore? ${model.tag}`) };
  }

  test(`${name} refuses no token, a malformed one, an expired one and a deleted user’s`, async () => {
    const [athlete, deleted] = await Promise.all([newAthlete(), newAthlete()]);
    await admin.auth.deleteUser(deleted.uid);
    const { model, body } = question();
    for (const idToken of [null, 'not.a.token', expired(athlete.idToken), deleted.idToken]) {
      expect(await call({ idToken }, body)).toMatchObject({ status: 401, code: 'signedOut' });
    }
    expect(await model.calls()).toEqual([]);
    expect(await call(athlete, body)).toMatchObject({ status: 200, type: 'done' });
  });

  test(`${name} needs consent and an open account, and ignores a uid in the body`, async () => {
    const [athlete, unwilling] = await Promise.all([newAthlete(), newAthlete(null)]);
    const { model, body } = question();
    const naming = ({ uid }) => ({ ...body, uid, userId: uid });
    expect(await call(unwilling, naming(athlete))).toMatchObject({ status: 403, code: 'consent' });
    expect(await call(athlete, naming(unwilling))).toMatchObject({ type: 'done' });
    expect([await usedBy(athlete), await usedBy(unwilling)]).toEqual([1, 0]);

    await accountOf(athlete).update({ state: 'deleting' });
    expect(await call(athlete, body)).toMatchObject({ status: 403, code: 'closed' });
    expect(await model.calls()).toHaveLength(1);
  });

  test(`${name} refuses an oversized, deeply nested or misshapen body at no cost`, async () => {
    const athlete = await newAthlete();
    const { model, body } = question();
    const withExtra = (json) => `{"extra":${json},${JSON.stringify(body).slice(1)}`;
    for (const extra of [`"${'x'.repeat(600_000)}"`, '['.repeat(10_000) + ']'.repeat(10_000)]) {
      expect(await call(athlete, withExtra(extra))).toMatchObject({ status: 413 });
    }
    for (const wrong of ['[]', '{}', bodyWith('x'.repeat(2001))]) {
      expect(await call(athlete, wrong)).toMatchObject({ status: 400 });
    }
    expect([await model.calls(), await usedBy(athlete)]).toEqual([[], 0]);
  });

  test(`${name} cannot pass the allowance with 20 calls at once`, async () => {
    const athlete = await newAthlete();
    // Dated a day ahead, so that midnight cannot reset it in the middle of the test.
    const { limit, resetsAt } = allowanceOf({ plan: 'free' }, Date.now() + DAY_MS);
    await accountOf(athlete).update({ aiUsage: { used: limit - 2, resetsAt } });
    const { model, body } = question();

    const replies = await Promise.all(Array.from({ length: 20 }, () => call(athlete, body)));
    expect(countBy(replies, ({ type, code }) => code ?? type)).toEqual({ done: 2, allowance: 18 });
    expect(replies.find(({ code }) => code).message).toMatch(/It resets in \d/);
    expect(await model.calls()).toHaveLength(2);
    expect(await usedBy(athlete)).toBe(limit);
  });

  test(`${name} charges nothing when nothing usable came`, async () => {
    const athlete = await newAthlete();
    for (const fault of [401, 'length']) {
      expect(await call(athlete, question({ fault }).body)).toMatchObject({ code: 'model' });
    }
    expect((await accountOf(athlete).get()).get('aiUsage')).toMatchObject({ used: 0, wasted: 1 });
  });

  test(`${name} tells a phone of the first release to update`, async () => {
    const { model, body } = question();
    expect(await call(await newAthlete(), { ...body, format: undefined })).toMatchObject({
      code: 'outdated',
      message: expect.stringMatching(/^Update Sledline/),
    });
    expect(await model.calls()).toEqual([]);
  });

  test(`${name} stops at the project’s daily cap, at no cost to the athlete`, async (t) => {
    const athlete = await newAthlete();
    const { model, body } = question();
    withSettings(t, { AI_DAILY_REQUESTS: '1' });
    await call(await newAthlete(), question().body);
    expect(await call(athlete, body)).toMatchObject({ status: 429, code: 'capacity' });
    expect([await model.calls(), await usedBy(athlete)]).toEqual([[], 0]);
  });

  test(`${name} keeps athlete text, tokens, the key and provider errors out of logs and replies`, async (t) => {
    const athlete = await newAthlete();
    const outputs = [process.stdout, process.stderr].map((to) => t.mock.method(to, 'write'));
    const replies = [await call(athlete, bodyWith('left knee '.repeat(300)))];
    for (const fault of [401, 429, 'error', 'drop', 'content_filter']) {
      replies.push(await call(athlete, question({ fault }).body));
    }
    await call({ idToken: expired(athlete.idToken) }, question().body);

    const logged = outputs
      .flatMap(({ mock }) => mock.calls.map((each) => each.arguments[0]))
      .join('');
    expect(logged).toContain('"status":429');
    for (const fact of [
      '"code":"asked_for"',
      '"param":"messages"',
      '"finishReason":"content-filter"',
    ]) {
      expect(logged).toContain(fact);
    }
    expect(replies.map(({ type }) => type)).toEqual(Array(6).fill('error'));
    const said = logged + replies.map(({ text }) => text).join('');
    for (const secret of [
      'left knee',
      athlete.idToken.slice(0, 30),
      STAND_IN.apiKey,
      PROVIDER_ERROR,
    ]) {
      expect(said).not.toContain(secret);
    }
  });

  test(`${name} has the settings the emulator hides: a timeout, CORS and a revocation check`, async (t) => {
    const { timeoutSeconds, maxInstances, secretEnvironmentVariables } =
      served.functions[name].__endpoint;
    expect(timeoutSeconds).toBeGreaterThan({ generateBlock: 480, coachChat: 120 }[name]);
    expect(maxInstances).toBe(10);
    expect(secretEnvironmentVariables).toEqual([{ key: 'MODEL_API_KEY' }]);

    const { headers } = await fetch(`${served.url}/${name}`, {
      method: 'OPTIONS',
      headers: { Origin: served.url, 'Access-Control-Request-Headers': 'authorization' },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(served.url);
    expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');

    const verify = t.mock.method(served.auth, 'verifyIdToken');
    await call({ idToken: 'any' }, {});
    expect(verify.mock.calls[0].arguments).toEqual(['any', true]);
  });
}

/** Three weeks, a call at a time, with the model silent in the second. The caller never hangs up. */
async function stallInWeekOne(t) {
  withSettings(t, { MODEL_CONCURRENCY: '1' });
  const athlete = await newAthlete();
  const slots = block.slots.filter(({ week }) => week <= 3);
  const model = watchModel({ pace: 50_000, fault: 'stall', on: slots[1].date });
  const body = { ...block, slots, focusNote: model.tag, runId: 'run-1' };
  const response = await post('generateBlock', athlete, body);
  await eventually(async () => expect(await model.calls()).toHaveLength(2));
  return { athlete, model, body, response };
}

test('Stop ends the call under way, starts no further week and gives those back', async (t) => {
  const { athlete, model, body, response } = await stallInWeekOne(t);
  await post('generateBlock', athlete, { stopRun: 'run-1' });
  expect(await endingOf(response)).toMatchObject({ code: 'stopped' });
  expect([(await model.lift()).length, await usedBy(athlete)]).toEqual([2, 1]);

  // A stop can overtake its own request.
  expect(await post('generateBlock', athlete, body).then(endingOf)).toMatchObject({
    code: 'stopped',
  });
  expect(await model.calls()).toHaveLength(2);
});

test('a stop for another run, or from another athlete, stops nothing', async (t) => {
  const { athlete, model, response } = await stallInWeekOne(t);
  await post('generateBlock', athlete, { stopRun: 'run-0' });
  await post('generateBlock', await newAthlete(), { stopRun: 'run-1' });
  await model.lift();
  expect([(await endingOf(response)).type, await usedBy(athlete)]).toEqual(['done', 3]);
});

test('consent withdrawn during a run lets no further call begin', async (t) => {
  const { athlete, model, response } = await stallInWeekOne(t);
  await accountOf(athlete).collection('profile').doc('me').update({ aiConsentAt: null });
  await model.lift();
  expect(await endingOf(response)).toMatchObject({ code: 'consent' });
  expect([(await model.calls()).length, await usedBy(athlete)]).toEqual([2, 1]);
});

test('the first line is long enough that iOS does not hold it back', async () => {
  const response = await post('coachChat', await newAthlete(), BODIES.coachChat('what is on?'));
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect((await response.text()).indexOf('\n')).toBeGreaterThanOrEqual(512);
});

test('no athlete can read or write the project’s count', async () => {
  const { idToken } = await newAthlete();
  const address = `http://${HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/aiUsage/2027-01-11`;
  for (const request of [{ method: 'GET' }, { method: 'PATCH', body: '{}' }]) {
    const response = await fetch(address, {
      ...request,
      headers: { Authorization: `Bearer ${idToken}` },
    });
    expect(response.status).toBe(403);
  }
});

test('the model has no default address, and one off this machine must be HTTPS', () => {
  const creating = (baseUrl) => () => createModel({ ...STAND_IN, baseUrl });
  for (const address of [
    '',
    'model.invalid/v1',
    'http://model.invalid',
    'http://localhost.invalid',
  ]) {
    expect(creating(address)).toThrow('AI is not set up');
  }
  expect(creating('https://model.invalid/v1')).not.toThrow();
});
