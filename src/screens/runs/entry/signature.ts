import type {Signature} from '../../../services/calculation/calculation';
import type {Database} from '../../../services/database';
import type {RunKeeper} from '../../../services/runs/keeper';
import {signatureNow} from '../../../services/settings/preferences';

export function runSignature({preferences}: Database, keeper: RunKeeper): Signature {
  return signatureNow(preferences, keeper.state.getState().run?.details);
}
