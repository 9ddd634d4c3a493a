// A shared file leaves the phone's cache again.
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareFile } from '../../src/services/shareFile.js';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Place {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    get inside() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.inside.length > 0;
    }
    create() {}
    write(text) {
      mockFiles.set(this.uri, text);
    }
    delete() {
      if (!this.exists) throw new Error('No such file');
      this.inside.forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { File: Place, Directory: Place, Paths: { cache: { uri: 'file:///cache' } } };
});

const FILE = { name: 'export.json', text: '{}', mimeType: 'application/json' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it goes once the receiving app has had time to read it, as does the first release’s', async () => {
  mockFiles.set('file:///cache/sledline-export.json', '{}');
  shareAsync.mockImplementationOnce(async (uri) => expect(mockFiles.get(uri)).toBe('{}'));
  await shareFile(FILE);
  jest.advanceTimersByTime(60_000);
  expect(mockFiles.size).toBe(Platform.select({ ios: 0, android: 2 }));
  jest.runAllTimers();
  expect(mockFiles.size).toBe(0);
});

test('it goes when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Busy'));
  await expect(shareFile(FILE)).rejects.toThrow('Busy');
  jest.runAllTimers();
  expect(mockFiles.size).toBe(0);
});
