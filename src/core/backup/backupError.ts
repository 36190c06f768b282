export type BackupErrorReason =
  | 'not_backup'
  | 'damaged'
  | 'newer_version'
  | 'invalid_record'
  | 'dangling_reference'
  | 'missing_photo'
  | 'unexpected_entry'
  | 'too_large';

/** A backup that must not be written or restored. `reason` selects the message for the user. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
