/** Whether an Admin SDK call failed with one of these codes. */
export const failedWith = (error: unknown, ...codes: unknown[]) =>
  error instanceof Error && 'code' in error && codes.includes(error.code);
