import 'fake-indexeddb/auto';

import { createDirectoryAccess } from '../../../platform/browser/directory/access';
import { createDirectoryChoice } from '../../../platform/browser/directory/choice';
import { chosenInMemory, createDirectoryDouble } from '../../support/clouds/directoryDouble';
import { faultOf, textIn } from '../../support/clouds/outcomes';
import { bytesOf } from '../../support/testFiles';

// An open channel would keep Node running after the tests.
const channels = [];
globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name) {
    super(name);
    channels.push(this);
  }
};
afterAll(() => channels.forEach((channel) => channel.close()));

let directory, showDirectoryPicker, access, folder;
beforeEach(async () => {
  directory = createDirectoryDouble();
  showDirectoryPicker = jest.fn(async () => directory);
  globalThis.window = { showDirectoryPicker };
  access = createDirectoryAccess(chosenInMemory());
  folder = access.folder;
  await access.connect();
});

it('keeps the folder it has when the picker is cancelled', async () => {
  await folder.write('a-1.json', bytesOf('kept'));
  showDirectoryPicker.mockRejectedValue(new DOMException('Cancelled', 'AbortError'));
  expect(await access.connect()).toBe(false);
  expect(await folder.list()).toEqual(['a-1.json']);
});

it('renews a lapsed permission without the picker, if the user allows it', async () => {
  directory.permission = 'prompt';
  expect(await faultOf(folder.list())).toBe('needsClick');
  directory.answer = 'prompt';
  expect(await access.reconnect()).toBe(false);
  directory.answer = 'granted';
  expect(await access.reconnect()).toBe(true);
  expect(await folder.list()).toEqual([]);
  expect(showDirectoryPicker.mock.calls).toMatchObject([[{ mode: 'readwrite' }]]);
});

it('forgets the folder on disconnecting and leaves its files', async () => {
  await folder.write('a-1.json', bytesOf('kept'));
  await access.disconnect();
  expect(await faultOf(folder.list())).toBe('needsClick');
  expect(await access.reconnect()).toBe(true);
  expect(showDirectoryPicker).toHaveBeenCalledTimes(2);
  expect(await textIn(folder, 'a-1.json')).toBe('kept');
});

it('hides the swap file, and reads a file that is being written as empty', async () => {
  let during;
  directory.beforeClose = async () => {
    during = [directory.files.size, await folder.list(), await folder.read('a-1.json')];
  };
  await folder.write('a-1.json', bytesOf('whole'));
  expect(during).toEqual([2, ['a-1.json'], new Uint8Array()]);
});

it('lists a file behind an iCloud stub, and no subfolder', async () => {
  directory.files.set('.b-1.json.icloud', 'stub');
  directory.subdirectories.push('b-2.json');
  expect(await folder.list()).toEqual(['b-1.json']);
  expect(await folder.read('b-1.json')).toBeNull();
});

it('does not take a folder that was moved away for an empty one', async () => {
  directory.failure = 'NotFoundError';
  expect(await faultOf(folder.list())).toBe('unreachable');
});

it('shares the choice with open windows and later ones', async () => {
  const [first, second] = [createDirectoryChoice(), createDirectoryChoice()];
  for (const handle of [{ name: 'Dayrondo' }, { name: 'Other' }, undefined]) {
    await Promise.all([new Promise(second.onSetElsewhere), first.set(handle)]);
    expect(await second.get()).toEqual(handle);
    expect(await createDirectoryChoice().get()).toEqual(handle);
  }
});
