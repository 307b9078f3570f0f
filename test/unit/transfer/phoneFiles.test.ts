import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { HOUR_MS, MINUTE_MS } from '@Constants/durations';

import { createPhoneFileExchange } from '../../../platform/phone/fileExchange';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...path) {
      this.uri = path.map((part) => part.uri ?? part).join('/');
    }
    inside = () => [...mockDisk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    get name() {
      return this.uri.split('/').pop();
    }
    get exists() {
      return this.inside().length > 0;
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    create = () => undefined;
    list = () => this.inside().map((uri) => new Entry(...uri.split('/').slice(0, -1)));
    delete = () => this.inside().forEach((uri) => mockDisk.delete(uri));
    bytes = async () => Buffer.from(mockDisk.get(this.uri));
    write = (text, { append }) =>
      mockDisk.set(this.uri, ((append && mockDisk.get(this.uri)) || '') + text);
    move = async (folder) => {
      const from = this.uri;
      this.uri = `${folder.uri}/${this.name}`;
      mockDisk.set(this.uri, mockDisk.get(from)).delete(from);
    };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a shared file stays while another app may be reading it, then goes', async () => {
  const sharing = createPhoneFileExchange().handOver({
    name: 'a.csv',
    type: 'text/csv',
    parts: ['1', '2'],
  });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await sharing;
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').pop(), mimeType, mockDisk.get(uri)]).toEqual(['a.csv', 'text/csv', '12']);
  jest.advanceTimersByTime(HOUR_MS);
  expect(mockDisk.size).toBe(0);
});

test("a picked file's copy goes at a later launch if the app was closed first", async () => {
  mockDisk.set('cache/picker/7f.csv', 'abc');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Mine.csv', uri: 'cache/picker/7f.csv' }],
  });
  const [file] = await createPhoneFileExchange().pick('text/csv', 'one');
  expect([file.name, file.size, String(await file.bytes())]).toEqual(['Mine.csv', 3, 'abc']);

  jest.clearAllTimers();
  jest.advanceTimersByTime(HOUR_MS);
  expect(mockDisk.size).toBe(1);
  createPhoneFileExchange();
  jest.advanceTimersByTime(MINUTE_MS);
  expect(mockDisk.size).toBe(0);
});

test('cancelling the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhoneFileExchange().pick('application/json', 'one')).toEqual([]);
});
