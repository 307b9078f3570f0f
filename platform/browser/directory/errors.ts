import { CloudError } from '@Utils/cloudError';

const isNamed = (error: unknown, ...names: string[]): boolean =>
  error instanceof DOMException && names.includes(error.name);

/** A rejection handler that turns the named errors into null. */
export const nullOn =
  (...names: string[]) =>
  (error: unknown): null => {
    if (isNamed(error, ...names)) return null;
    throw error;
  };

export const asCloudError = (error: unknown): never => {
  if (error instanceof CloudError) throw error;
  if (isNamed(error, 'NotAllowedError', 'SecurityError')) throw new CloudError('needsClick', error);
  if (isNamed(error, 'QuotaExceededError')) throw new CloudError('full', error);
  if (isNamed(error, 'NoModificationAllowedError')) throw new CloudError('refused', error);
  throw new CloudError('unreachable', error);
};
