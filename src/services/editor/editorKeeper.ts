import type {OpenEditor} from './openEditor';
import type {Collection} from '../storage/collection';

/** Stores the open editor. Keystrokes that arrive while a write is waiting share that write. */
export class EditorKeeper {
  private latest: OpenEditor | undefined;
  private waiting: Promise<void> | undefined;

  constructor(private readonly collection: Collection<OpenEditor>) {
    this.latest = collection.items[0];
  }

  /** The editor that the user has not left, also while it is not written yet. */
  get open(): OpenEditor | undefined {
    return this.latest;
  }

  keep(editor: OpenEditor): Promise<void> {
    this.latest = editor;
    return this.write();
  }

  /** Never fails: at worst the editor opens again after a restart. */
  async forget(): Promise<void> {
    if (!this.latest) return;
    this.latest = undefined;
    await this.write().catch(() => undefined);
  }

  private write(): Promise<void> {
    this.waiting ??= this.collection
      .update(() => {
        this.waiting = undefined;
        return this.latest ? [this.latest] : [];
      })
      .catch(error => {
        this.waiting = undefined;
        throw error;
      });
    return this.waiting;
  }
}
