/** An expected failure. Screens choose the user's message from `code`. */
export class AppError extends Error {
  constructor(code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Runs `operation`, and gives `code` to any failure that is no AppError. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(code, error.message, { cause: error });
  }
}
