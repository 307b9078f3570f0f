import { createDriveAccess } from '../../../platform/drive/access';
import { driveError, NO_REPLY, startDriveServer } from '../../support/clouds/driveServer';
import { serveOnLoopback } from '../../support/clouds/loopback';
import { faultOf, textIn } from '../../support/clouds/outcomes';
import { bytesOf } from '../../support/testFiles';

const LARGE = bytesOf('0123456'.repeat(800_000));

const actThenHangUp = (_request, act) => act() && NO_REPLY;

let server, account, access, folder, waits;
beforeEach(async () => {
  server = await startDriveServer();
  waits = [];
  let token = 'token';
  account = {
    token: async () => token,
    discard: jest.fn(async () => (token = 'renewed')),
    reconnect: async () => true,
  };
  access = createDriveAccess(account, { address: server.address, wait: (ms) => waits.push(ms) });
  folder = access.folder;
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe('listing', () => {
  it('costs one request for 1,000 files, and a read costs one more', async () => {
    for (let index = 0; index < 1000; index++) server.add(`a-${index}.json`, `${index}`);
    expect(await folder.list()).toHaveLength(1000);
    expect(server.requests).toHaveLength(1);
    expect(await textIn(folder, 'a-7.json')).toBe('7');
    expect(await folder.read('unknown.json')).toBeNull();
    expect(server.requests).toHaveLength(2);
  });

  it('goes on through short and empty pages', async () => {
    ['a', 'b', 'c'].forEach((name) => server.add(name, name));
    server.pageSizes = [0, 1, 0, 0, 1];
    expect(await folder.list()).toEqual(['a', 'b', 'c']);
  });

  it('starts over once when a page token is rejected', async () => {
    ['a', 'b'].forEach((name) => server.add(name, name));
    const firstPageOnly = [(_request, act) => act(), () => driveError(400, 'invalid')];
    server.pageSizes = Array(9).fill(1);
    server.onNext('GET', ...firstPageOnly);
    expect(await folder.list()).toEqual(['a', 'b']);
    server.onNext('GET', ...firstPageOnly, ...firstPageOnly);
    expect(await faultOf(folder.list())).toBe('refused');
  });

  it.each(['<html>Hotel Wi-Fi</html>', '{}'])('does not take %s for no files', async (body) => {
    server.intercept = () => ({ status: 200, body });
    expect(await faultOf(folder.list())).toBe('unreachable');
  });

  it('shows a repeated name once, reads its fullest copy and removes them all', async () => {
    ['', 'whole', 'who'].forEach((content) => server.add('a-1.json', content));
    expect(await folder.list()).toEqual(['a-1.json']);
    expect(await textIn(folder, 'a-1.json')).toBe('whole');
    await folder.remove('a-1.json');
    expect(server.files).toEqual([]);
  });
});

describe('a file that Drive lists late', () => {
  beforeEach(async () => {
    server.listsLate = true;
    await folder.write('a-1.json', bytesOf('mine'));
  });

  it('shows to its writer at once, and counts as gone after a minute', async () => {
    expect(await folder.list()).toEqual(['a-1.json']);
    expect(await textIn(folder, 'a-1.json')).toBe('mine');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    expect(await folder.list()).toEqual([]);
  });

  it('does not hide a wipe once it has been listed', async () => {
    server.listsLate = false;
    await folder.list();
    server.files = [];
    expect(await folder.list()).toEqual([]);
  });

  it('does not follow the user into another account', async () => {
    await access.reconnect();
    expect(await folder.list()).toEqual([]);
  });
});

describe('failures', () => {
  it('renews a token that Drive turns down, without waiting', async () => {
    server.tokens = new Set(['renewed']);
    expect(await folder.list()).toEqual([]);
    expect(account.discard.mock.calls).toEqual([['token']]);
    expect(waits).toEqual([]);
  });

  it.each([
    [403, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [503, 'backendError'],
  ])('backs off from %i %s, then gives up', async (status, reason) => {
    const failure = () => driveError(status, reason);
    server.onNext('GET', failure, failure, failure);
    expect(await folder.list()).toEqual([]);
    expect(waits.map((ms) => Math.floor(ms / 1000))).toEqual([1, 2, 4]);
    server.intercept = failure;
    expect(await faultOf(folder.list())).toBe('unreachable');
  });

  it.each([
    [401, 'authError', 'signedOut'],
    [403, 'insufficientPermissions', 'signedOut'],
    [403, 'domainPolicy', 'refused'],
    [403, 'storageQuotaExceeded', 'full'],
  ])('reports %i %s at once as %s', async (status, reason, fault) => {
    server.intercept = () => driveError(status, reason);
    expect(await faultOf(folder.write('a-1.json', bytesOf('x')))).toBe(fault);
    expect(waits).toEqual([]);
  });
});

describe('writing', () => {
  it('costs one request for each file after the first', async () => {
    for (const name of ['a', 'b', 'c']) await folder.write(name, bytesOf(name));
    expect(server.requests.map(({ method }) => method)).toEqual(['GET', 'POST', 'POST', 'POST']);
  });

  it.each([
    ['POST', bytesOf('small')],
    ['PUT', LARGE],
  ])('makes one file when the reply to its %s is lost', async (method, bytes) => {
    server.onNext(method, actThenHangUp);
    await folder.write('a-1.json', bytes);
    expect(server.files.map((file) => Buffer.compare(file.bytes, bytes))).toEqual([0]);
  });

  it.each([0, 262_144])('resumes a large file that broke off after %i bytes', async (arrived) => {
    server.onNext('PUT', ({ body }, act) => act({ body: body.subarray(0, arrived) }) && NO_REPLY);
    await folder.write('a-1.json', LARGE);
    const puts = server.requests.filter(({ method }) => method === 'PUT');
    expect(puts.map(({ body }) => body.length)).toEqual([LARGE.length, 0, LARGE.length - arrived]);
    expect(Buffer.compare(server.files[0].bytes, LARGE)).toBe(0);
  });

  it('follows no upload session to another address', async () => {
    const handle = jest.fn((_request, response) => response.end());
    const elsewhere = await serveOnLoopback(handle);
    server.onNext('POST', () => ({ status: 200, headers: { Location: `${elsewhere.address}/` } }));
    const fault = await faultOf(folder.write('a-1.json', LARGE));
    await elsewhere.close();
    expect(fault).toBe('refused');
    expect(handle).not.toHaveBeenCalled();
  });
});
