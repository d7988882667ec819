/**
 * Turns one stored record into the next version's. It describes the old shape itself, since today's
 * schemas have moved on, and throws if the record does not have it.
 */
export type Migration = (record: unknown) => unknown;

export function versionAfter(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Brings a record of `version` up to date. Undefined if a step refuses it. */
export function migrate(
  record: unknown,
  version: number,
  migrations: readonly Migration[],
): unknown {
  try {
    return migrations.slice(version - 1).reduce((older, step) => step(older), record);
  } catch {
    return undefined;
  }
}
