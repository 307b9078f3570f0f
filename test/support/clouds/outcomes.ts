import { CloudError } from '@Utils/cloudError';

export const textIn = async (folder, name) => {
  const bytes = await folder.read(name);
  return bytes && new TextDecoder().decode(bytes);
};

/** The fault that a call rejects with. Any other outcome comes back as it is, to show in the diff. */
export const faultOf = (call) =>
  call.then(
    (value) => ({ resolved: value }),
    (error) => (error instanceof CloudError ? error.fault : error),
  );
