import '../../support/clouds/iCloudModules';

import { createICloudAccess } from '../../../platform/phone/iCloud';
import { container, resetContainer } from '../../support/clouds/iCloudDouble';
import { faultOf, textIn } from '../../support/clouds/outcomes';
import { bytesOf } from '../../support/testFiles';

describe.each([
  ['stubs', true],
  ['real names', false],
])('with %s in the listing', (_name, stubs) => {
  let folder, onAccessChange;
  beforeEach(() => {
    resetContainer({ stubs });
    const access = createICloudAccess();
    folder = access.folder;
    access.onAccessChange((onAccessChange = jest.fn()));
  });

  it('lists a file that is not downloaded, and fetches it for a later read', async () => {
    container.arrive('b-1.json', 'late');
    expect(await folder.list()).toEqual(['b-1.json']);
    expect(await folder.read('b-1.json')).toBeNull();
    container.finishTransfers();
    expect(await textIn(folder, 'b-1.json')).toBe('late');
  });

  it('removes nothing while any file waits to upload', async () => {
    await folder.write('a-1.json', bytesOf('old'));
    container.uploadsAtOnce = false;
    await folder.write('a-2.json', bytesOf('new'));
    await folder.remove('a-1.json');
    expect(await folder.list()).toContain('a-1.json');
    container.finishTransfers();
    await folder.remove('a-1.json');
    expect(await folder.list()).toEqual(['a-2.json']);
  });

  it('removes a file that is no longer on the device', async () => {
    container.arrive('b-1.json', 'evicted');
    await folder.remove('b-1.json');
    expect(await folder.list()).toEqual([]);
  });

  it.each(['signedIn', 'driveEnabled'])('is signed out unless %s', async (setting) => {
    container[setting] = false;
    expect(await faultOf(folder.list())).toBe('signedOut');
    expect(await faultOf(folder.read('a-1.json'))).toBe('signedOut');
    expect(await faultOf(folder.write('a-1.json', bytesOf('x')))).toBe('signedOut');
  });

  it('reports a change of account', () => {
    container.listeners.forEach((listener) => listener(true));
    expect(onAccessChange).toHaveBeenCalledTimes(1);
  });
});
