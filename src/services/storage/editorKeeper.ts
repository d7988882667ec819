import type {OpenEditor} from '../records/draft';
import type {Collection} from './collection';

/** Stores the open editor. Keystrokes that arrive while a write is waiting share that write. */
export class EditorKeeper {
  private latest: OpenEditor | undefined;
  private waiting: Promise<void> | undefined;

  constructor(private readonly collection: Collection<OpenEditor>) {}

  /** Without an editor, forgets the stored one. */
  keep(editor: OpenEditor | undefined): Promise<void> {
    this.latest = editor;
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
