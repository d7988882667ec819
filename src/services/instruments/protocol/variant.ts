import coerce from 'semver/functions/coerce';
import satisfies from 'semver/functions/satisfies';
import {BadReply} from '../errors';
import {modelOf} from '../models';
import type {Identity} from '../messages';
import {CURRENT, type Dialect} from './dialect';
import {LEGACY} from './legacy';

const STARTS_WITH_YEAR = '>=1990 <2100';

/** A version that does not start with a year is refused: a guess would misread the units. */
export function dialectOf(identity: Pick<Identity, 'model' | 'firmware'>): Dialect {
  const {legacyBefore} = modelOf(identity);
  if (legacyBefore === undefined) return CURRENT;
  // Loose, for months such as 2020.04.
  const version = coerce(identity.firmware, {loose: true});
  if (!version || !satisfies(version, STARTS_WITH_YEAR)) {
    throw new BadReply(
      `The firmware version “${identity.firmware}” cannot be read. It has to start with its year, as in 2020.4, because the year decides the message format.`,
    );
  }
  return satisfies(version, `<${legacyBefore}`) ? LEGACY : CURRENT;
}
