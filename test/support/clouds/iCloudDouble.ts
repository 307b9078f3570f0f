/**
 * react-native-cloud-storage, the upload module and the network's state over one container. `stubs`
 * is the listing of 3.1.0, which shows a file that is not downloaded as `.name.icloud`; later
 * versions use its name.
 */
export const container = {};

export const resetContainer = ({ stubs = true } = {}) =>
  Object.assign(container, {
    stubs,
    files: new Map(),
    listeners: [],
    signedIn: true,
    online: true,
    driveEnabled: true,
    hasDocuments: false,
    uploadsAtOnce: true,
    full: false,
    failure: null,
    /** Another device's file, known here but not downloaded. */
    arrive: (name, text) => {
      container.hasDocuments = true;
      container.files.set(name, { text, uploaded: true, downloaded: false });
    },
    finishTransfers: () => {
      for (const file of container.files.values()) {
        file.uploaded = true;
        file.downloaded ||= file.requested;
      }
    },
  });

export const CloudStorageProvider = { ICloud: 'icloud' };
export const CloudStorageScope = { Documents: 'documents', AppData: 'app_data' };
export const CloudStorageErrorCode = new Proxy({}, { get: (_, name) => `ERR_${String(name)}` });

export class CloudStorageError extends Error {
  constructor(name) {
    super(name);
    this.code = `ERR_${name}`;
  }
}

const fail = (name) => {
  throw new CloudStorageError(name);
};

const reachContainer = () => {
  if (!container.signedIn || !container.driveEnabled) fail('DIRECTORY_NOT_FOUND');
  if (container.failure) fail(container.failure);
};

const onDisk = () => {
  reachContainer();
  return new Map(
    [...container.files].map(([name, file]) => [
      container.stubs && !file.downloaded ? `.${name}.icloud` : name,
      name,
    ]),
  );
};

export class CloudStorage {
  constructor(provider, { scope }) {
    if (provider !== 'icloud' || scope !== 'documents') throw new Error('Not the visible folder');
  }
  isCloudAvailable = async () => container.signedIn;
  subscribeToCloudAvailability = (listener) => container.listeners.push(listener);
  exists = async (path) => onDisk().has(path);
  mkdir = async () => {
    reachContainer();
    container.hasDocuments = true;
  };
  readdir = async () => {
    const entries = [...onDisk().keys()].reverse();
    return container.hasDocuments ? entries : fail('READ_ERROR');
  };
  readFile = async (path) => {
    if (!onDisk().has(path)) fail('FILE_NOT_FOUND');
    const file = container.files.get(path);
    return file?.downloaded ? file.text : fail('READ_ERROR');
  };
  writeFile = async (path, text) => {
    reachContainer();
    if (!container.hasDocuments) fail('WRITE_ERROR');
    const uploaded = container.uploadsAtOnce && container.online && !container.full;
    container.files.set(path, { text, uploaded, downloaded: true });
  };
  unlink = async (path) => {
    if (!container.files.delete(onDisk().get(path))) fail('DELETE_ERROR');
  };
  triggerSync = async (path) => {
    reachContainer();
    (container.files.get(path) ?? fail('FILE_NOT_DOWNLOADABLE')).requested = true;
  };
}

export const readUploadState = async () => {
  if (!container.signedIn || !container.driveEnabled) return 'waiting';
  if ([...container.files.values()].every(({ uploaded }) => uploaded)) return 'uploaded';
  return container.full ? 'full' : 'waiting';
};

export const getNetworkStateAsync = async () => ({ isConnected: container.online });
