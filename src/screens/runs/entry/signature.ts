import type {Signature} from '../../../services/calculation/calculation';
import type {Database} from '../../../services/database';
import type {RunKeeper} from '../../../services/runs/keeper';

/** This moment, and whoever uses the phone, or else the run's operator. */
export function signatureNow({preferences}: Database, keeper: RunKeeper): Signature {
  const operator = preferences.items[0]?.operator ?? keeper.state.getState().run?.details?.operator;
  return {at: new Date().toISOString(), operator};
}
