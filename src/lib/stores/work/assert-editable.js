import { AppError } from '../../errors';

export function assertEditable({ id, status, conflict, isEditable }) {
  if (!isEditable) {
    throw new AppError(
      'read_only',
      `Audit ${id} is read-only: status ${status}, conflict ${conflict}`,
    );
  }
}
