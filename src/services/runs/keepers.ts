import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../platform/types';
import {parseJson} from '../text/json';
import {alarmOf, isCountingDown} from './alarm';
import {POINT_FIELDS, WHOLE_RUN_FIELDS} from './entries';
import type {Run} from './run';
import {RunKeeper} from './keeper';
import type {RunStore} from './store';

const cellSchema = z.union([
  z.object({field: z.enum(POINT_FIELDS), position: z.int()}),
  z.object({field: z.enum(WHOLE_RUN_FIELDS)}),
]);
const entrySchema = z.object({type: z.literal('type'), cell: cellSchema, text: z.string()});
const cutOffSchema = z.array(z.tuple([z.string(), z.array(entrySchema)])).catch([]);

/** The runs opened since launch. They outlive their screens, and so do unstored edits and countdowns. */
export class RunKeepers {
  /** The keepers whose last write failed. */
  readonly unstored: StoreApi<readonly RunKeeper[]> = createStore<readonly RunKeeper[]>(() => []);
  private readonly keepers = new Map<string, RunKeeper>();

  constructor(
    private readonly store: RunStore,
    private readonly device: Pick<Device, 'vibrate' | 'onForeground' | 'tabs'>,
  ) {
    device.onForeground(() => this.unstored.getState().forEach(keeper => keeper.retry()));
    const cutOff = device.tabs.acrossReload('runs', () => this.unwrittenText());
    for (const [id, edits] of cutOffSchema.parse(parseJson(cutOff ?? '[]')))
      this.open(id).recover(edits);
  }

  open(id: string): RunKeeper {
    return this.keepers.get(id) ?? this.add(new RunKeeper(this.store, id));
  }

  /** Holds a new run, which is stored once something is entered. */
  begin(run: Run): RunKeeper {
    return this.add(new RunKeeper(this.store, run.id, run));
  }

  hasCountdown(): boolean {
    return [...this.keepers.values()].some(({state}) => isCountingDown(state.getState().run));
  }

  private unwrittenText(): string {
    const waiting = [...this.keepers.values()].filter(each => each.unwrittenEntries.length > 0);
    return JSON.stringify(waiting.map(each => [each.id, each.unwrittenEntries]));
  }

  private add(keeper: RunKeeper): RunKeeper {
    const setAlarm = alarmOf(() => this.device.vibrate());
    keeper.state.subscribe(({run, failure}, before) => {
      setAlarm(run);
      if (failure === before.failure) return;
      const others = this.unstored.getState().filter(each => each !== keeper);
      this.unstored.setState(failure === undefined ? others : [...others, keeper], true);
    });
    this.keepers.set(keeper.id, keeper);
    return keeper;
  }
}
