export type BackupErrorCode =
  'monitoringActive' | 'tooLarge' | 'foreignFile' | 'newerVersion' | 'truncated' | 'corrupt' | 'unreadableValue';

/** A refusal whose cause can be shown to the parent. Any other error is a failure of the file system or storage. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}
