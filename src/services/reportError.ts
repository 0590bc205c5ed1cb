import {DatabaseClosedError} from '../database/database';

/** Logs an unexpected failure. Work that was still running when the account closed is not one. */
export function reportError(operationName: string, error: unknown): void {
  if (!(error instanceof DatabaseClosedError)) {
    console.error(`${operationName} failed`, error);
  }
}
