import path from 'node:path';

export const fromRoot = (...parts: string[]) => path.resolve(__dirname, '../..', ...parts);

/** Scratch state: logs, builds and saved data. Safe to delete while nothing runs. */
export const scratch = (...parts: string[]) => fromRoot('.local', ...parts);
