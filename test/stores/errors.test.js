// Failures are recorded on the device, with none of the athlete's text.
import { test } from 'node:test';
import { expect } from 'expect';
import { aLog } from '../../dev/device/records.js';
import { describeFailure } from '../../src/domain/sync/failures.js';
import { openPhone } from '../support/memoryPhones.js';

const NOTE = 'My left knee again';

test('an exception in the sync loop is told from a lost connection, and reported', async () => {
  const phone = await openPhone();
  phone.network.reachable = false;
  await phone.syncNow();
  expect([phone.state('sync').outcome, await phone.stores.errors.list()]).toEqual([
    'unreachable',
    [],
  ]);

  phone.network.reachable = true;
  phone.server.refuses = () => JSON.parse(NOTE);
  await phone.syncNow();
  expect(phone.state('sync').outcome).toBe('failed');

  phone.server.refuses = () => false;
  await phone.reopen();
  await phone.stores.shareErrorReport();
  const [{ text }] = phone.sharedFiles;
  expect(JSON.parse(text).errors).toMatchObject([{ where: 'sync', name: 'SyntaxError', count: 1 }]);
  expect(text).toMatch(/memoryServices\.js:\d+:\d+/);
  expect(text).not.toContain('My left');
});

test('a refused record and a failed save are reported too', async () => {
  const phone = await openPhone();
  phone.server.refuses = ({ id }) => id === 'a';
  await phone.commit([aLog('a')]);
  await phone.syncNow();
  phone.disk.beforeWrite = (key) => key.endsWith('/b') && Promise.reject(new Error('I/O'));
  await expect(phone.commit([aLog('b')])).rejects.toThrow('Not saved');
  const places = (await phone.stores.errors.list()).map(({ failure }) => failure.where);
  expect([...new Set(places)]).toEqual(['save', 'push/loggedSessions']);
});

test('a repeat is counted, and only the latest 30 are kept', async () => {
  const { errors } = (await openPhone()).stores;
  for (let code = 0; code < 40; code += 1) errors.report('screen', { code });
  errors.report('screen', { code: 20 });
  const reports = await errors.list();
  expect(reports).toHaveLength(30);
  expect(reports[0]).toMatchObject({ count: 2, failure: { code: '20' } });
});

test('each engine’s frames are kept, and nothing that a message, path or address holds', () => {
  const message = `Invalid: "${NOTE}\nat home 7:30:00\nsam@example.com:1:2"`;
  const frames = [
    '    at save (http://localhost/app.js?athlete=sam:10:5)',
    '    at async push (/Users/sam/app/push.js:20:7)',
    '    at anonymous (address at /var/sam/main.jsbundle:1:4021)',
    '    at http://localhost/app.js:3:4',
    'pull@http://localhost/app.js:30:9',
  ];
  const stack = [`Error: ${message}`, ...frames].join('\n');
  expect(describeFailure({ name: 'Error', code: NOTE, message, stack, cause: NOTE })).toEqual({
    name: 'Error',
    code: null,
    frames: [
      'save app.js:10:5',
      'push push.js:20:7',
      'anonymous main.jsbundle:1:4021',
      '? app.js:3:4',
      'pull app.js:30:9',
    ],
    cause: { name: null, code: null, frames: [], cause: null },
  });
  expect(describeFailure(undefined).frames).toEqual([]);
});
