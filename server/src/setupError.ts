/** A problem that whoever runs the command can fix, so it needs no stack trace. */
export class SetupError extends Error {}

export function exitWithAdvice(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

/** The `code` of a system, SMTP or PostgreSQL error. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error
    ? String(error.code)
    : undefined;
}
