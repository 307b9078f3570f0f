import type { CloudFault } from '@Types/cloud';

export class CloudError extends Error {
  readonly fault: CloudFault;

  constructor(fault: CloudFault, cause?: unknown) {
    super(`Cloud folder: ${fault}`, { cause });
    this.fault = fault;
  }
}
