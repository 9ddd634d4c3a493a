// The file picker and the share sheet, from a screen down to their libraries. The file system is
// expo-file-system's own, in memory.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { EASY_LAPS, fitFile } from '../../dev/athletes/files.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { Routes } from '../../src/constants/routes.js';
import { calendarFile } from '../../src/domain/exports/calendarFile.js';
import { put } from '../../src/domain/records/changes.js';
import { pickFiles } from '../../src/services/pickFiles.js';
import { forgetSharedFiles, shareFile } from '../../src/services/shareFile.js';
import { provideWebCrypto } from '../../src/services/webCrypto.js';
import { renderApp } from '../support/renderApp.js';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const READING_MS = 5 * 60_000;
const changes = [
  ...onboardedAthlete(),
  put('loggedSessions', effortLog('2027-01-05', [effort('row', 245)])),
];
const open = (route) => renderApp({ changes, route, actions: { pickFiles, shareFile } });
const press = async (words) => {
  const control = await screen.findByText(words);
  // The handler's own promise lasts until the sheet closes.
  await act(async () => void fireEvent.press(control));
};

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));
const cached = () => namesIn(Paths.cache);

/** A system sheet that stays until it is closed, and meanwhile refuses another, as the modules do. */
function sheetFor(call) {
  const sheet = { opened: [], answer: null };
  call.mockImplementation(async (...given) => {
    if (sheet.answer) throw new Error('Another request is in progress.');
    sheet.opened.push(given);
    return new Promise((resolve) => (sheet.answer = resolve));
  });
  sheet.close = async (result) => {
    await waitFor(() => expect(sheet.answer).not.toBeNull());
    await act(async () => sheet.answer(result));
    sheet.answer = null;
  };
  return sheet;
}

describe('the file picker', () => {
  const openPicker = () => sheetFor(getDocumentAsync);

  /** Android copies a picked file to the cache under a name of its own, and may not know its size. */
  function picked(name, contents) {
    const copy = new File(Paths.cache, 'DocumentPicker', '3f2a');
    copy.create({ intermediates: true });
    copy.write(contents);
    return { canceled: false, assets: [{ uri: copy.uri, name, size: null }] };
  }

  test('opens once for a double tap, can be cancelled, and leaves no copy of a run', async () => {
    const picker = openPicker();
    const device = await open(Routes.Import);
    await press('Choose files');
    await press('Choose files');
    await picker.close({ canceled: true, assets: null });
    expect(picker.opened).toMatchObject([[{ multiple: true }]]);
    expect(screen.queryByText(/in progress/)).toBeNull();

    await press('Choose files');
    await picker.close(picked('run.fit', fitFile({ at: '2027-01-07T06:00', laps: EASY_LAPS })));
    await press('Save');
    await screen.findByText('Imported 1 log');
    expect(device.state('records').loggedSessions.size).toBe(2);
    expect(cached()).toEqual([]);
  });

  test('brings in a plan, after a file that is too large', async () => {
    const picker = openPicker();
    await open(Routes.PastePlan);
    await press(/^Choose a CSV file/);
    await picker.close(picked('film.csv', new Uint8Array(1e6)));
    await screen.findByText(/^A plan can be at most/);
    expect(cached()).toEqual([]);

    await press(/^Choose a CSV file/);
    await picker.close(picked('Base.csv', 'Week,Monday,Thursday\n1,5k run,2000m row'));
    await screen.findByText(/^2 sessions/);
  });
});

test('a calendar file is written on a phone, which has no crypto of its own', () => {
  const own = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  const session = {
    id: 's1',
    date: '2027-01-05',
    title: 'Legs',
    updatedAt: 0,
    items: [],
    groups: [],
  };
  const write = () =>
    calendarFile({ name: 'Winter' }, { sessions: [session], itemFormat: {} }).text;
  try {
    delete globalThis.crypto;
    expect(write).toThrow(/crypto/);
    provideWebCrypto();
    expect(write()).toContain('UID:s1@sledline');
  } finally {
    Object.defineProperty(globalThis, 'crypto', own);
  }
});

describe('the share sheet', () => {
  const openSheet = () => sheetFor(shareAsync);
  const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

  async function openSettings() {
    await open(Routes.Settings);
    await screen.findByText('Logs as a spreadsheet');
    jest.useFakeTimers({ doNotFake: ['Date'] });
  }
  afterEach(() => {
    jest.useRealTimers();
    forgetSharedFiles();
  });

  test('opens once for a double tap, and the file goes when the other app has read it', async () => {
    const sheet = openSheet();
    new File(Paths.cache, 'sledline-export.json').create();
    await openSettings();
    await press('Logs as a spreadsheet');
    await press('Logs as a spreadsheet');
    await wait(100);
    expect(screen.queryByText(/^Nothing was shared/)).toBeNull();
    await wait(READING_MS);
    expect(sheet.opened).toEqual([
      [expect.stringMatching(/^file:.*csv$/), { mimeType: 'text/csv' }],
    ]);
    expect(await new File(sheet.opened[0][0]).text()).toMatch(/2027-01-05.*Row/);

    await sheet.close();
    await wait(60_000);
    expect(cached()).toHaveLength(Platform.select({ ios: 0, android: 2 }));
    await wait(READING_MS);
    expect(cached()).toEqual([]);
  });

  test('says so when it fails, and the file goes all the same', async () => {
    const sheet = openSheet();
    await openSettings();
    await press('Logs as a spreadsheet');
    await sheet.close({ then: (_, reject) => reject(new Error('Failed to share the file')) });
    await screen.findByText('Nothing was shared. Try again.');
    await wait(READING_MS);
    expect(cached()).toEqual([]);
  });
});
