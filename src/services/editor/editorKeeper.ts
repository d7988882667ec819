import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Calculations} from '../calculation/store';
import type {Tabs} from '../platform/types';
import type {Collection} from '../storage/collection';
import {stamp} from '../storage/stamps';
import {parseJson} from '../text/json';
import {messageOf} from '../text/words';
import type {Draft} from './draft';
import {hasNewEntries} from './draftChanges';
import {openEditorSchema, type OpenEditor} from './openEditor';

type KeeperState = {
  /** Drafts with changes that no tab has open, the latest first. */
  left: readonly OpenEditor[];
  /** Why the last write failed. Until one succeeds, the drafts in `unstoredIds` are only in memory. */
  failure?: string;
  unstoredIds: readonly string[];
};

const unwrittenSchema = z.array(z.tuple([z.string(), openEditorSchema.nullable()])).catch([]);

const claimName = (id: string): string => `draft.${id}`;

/** Stores this tab's open editor, and knows the drafts that were left. */
export class EditorKeeper {
  readonly state: StoreApi<KeeperState> = createStore<KeeperState>(() => ({
    left: [],
    unstoredIds: [],
  }));
  private current: {editor: OpenEditor; release: () => void} | undefined;
  /** Changes that are not stored yet, by id. Undefined deletes. */
  private readonly unwritten = new Map<string, OpenEditor | undefined>();
  private waiting: Promise<void> | undefined;
  /** Stored drafts that were not left on purpose: those that another tab has open, and the rest. */
  private openElsewhere = new Set<string>();
  private abandoned = new Set<string>();

  private constructor(
    private readonly collection: Collection<OpenEditor>,
    private readonly calculations: Calculations,
    private readonly tabs: Tabs,
  ) {}

  /** Reopens the editor that was last in use, unless the user left it or another tab has it. */
  static async start(
    collection: Collection<OpenEditor>,
    calculations: Calculations,
    tabs: Tabs,
  ): Promise<EditorKeeper> {
    const keeper = new EditorKeeper(collection, calculations, tabs);
    await keeper.finishCutWrites();
    await keeper.findLeft();
    const last = keeper.withUnwritten(collection.items).find(({id}) => keeper.abandoned.has(id));
    if (last) keeper.resume(last);
    collection.state.subscribe(() => keeper.findLeft());
    return keeper;
  }

  /** The editor that the user has not left, also while it is not written yet. */
  get open(): OpenEditor | undefined {
    return this.current?.editor;
  }

  /** Stores the editor's contents. Keystrokes that arrive while a write is waiting share that write. */
  keep(draft: Draft, opened: Draft): Promise<void> {
    if (this.open?.draft.id !== draft.id) this.leave();
    const editor = {...(this.open ?? this.begin(opened)), draft, opened};
    this.current = {
      editor,
      release: this.current?.release ?? this.tabs.claim(claimName(editor.id)),
    };
    return this.write(editor.id, editor);
  }

  /**
   * Makes a stored draft this tab's open editor. It moves to a new id, because a tab that could not
   * claim it may still be writing to the old one.
   */
  resume({id, isLeft: _isLeft, ...contents}: OpenEditor): void {
    const isGone = this.unwritten.has(id) && !this.unwritten.get(id);
    if (isGone) return;
    const editor = {...contents, id: stamp().id};
    this.leave();
    this.current = {editor, release: this.tabs.claim(claimName(editor.id))};
    this.unwritten.set(id, undefined);
    this.unwritten.set(editor.id, editor);
    this.showLeft();
  }

  /** Closes the editor, and keeps its draft for Home to offer. */
  leave(): Promise<void> {
    return this.close(editor => ({...editor, isLeft: true}));
  }

  /** Closes the editor and deletes its draft. At worst, it opens again after a restart. */
  forget(): Promise<void> {
    return this.close(() => undefined);
  }

  discard(id: string): Promise<void> {
    return this.write(id, undefined);
  }

  retry(): void {
    if (this.state.getState().failure !== undefined) this.flush();
  }

  /** Stores the changes that were still on their way when the page was reloaded. */
  private async finishCutWrites(): Promise<void> {
    const text = this.tabs.acrossReload('editor', () => JSON.stringify([...this.unwritten]));
    for (const [id, editor] of unwrittenSchema.parse(parseJson(text ?? '[]')))
      this.unwritten.set(id, editor ?? undefined);
    if (this.unwritten.size > 0) await this.flush();
  }

  private begin({id}: Draft): Pick<OpenEditor, 'id' | 'seenRevision'> {
    const saved = this.calculations.summaries.find(summary => summary.id === id);
    return {id: stamp().id, seenRevision: saved?.revision ?? null};
  }

  private async close(remains: (editor: OpenEditor) => OpenEditor | undefined): Promise<void> {
    if (!this.current) return;
    const {editor, release} = this.current;
    this.current = undefined;
    const writing = this.write(editor.id, remains(editor));
    this.showLeft();
    // Other tabs must not offer the draft before its last change is stored.
    await writing;
    release();
  }

  private write(id: string, editor: OpenEditor | undefined): Promise<void> {
    this.unwritten.set(id, editor);
    return this.flush();
  }

  private withUnwritten(stored: readonly OpenEditor[]): OpenEditor[] {
    const changed = [...this.unwritten.values()].filter(editor => editor !== undefined);
    return [...changed.reverse(), ...stored.filter(({id}) => !this.unwritten.has(id))];
  }

  /** Never rejects: a failure shows in `state`. */
  private flush(): Promise<void> {
    let taken: [string, OpenEditor | undefined][] | undefined;
    this.waiting ??= this.collection
      .update(stored => {
        this.waiting = undefined;
        taken = [...this.unwritten];
        return this.withUnwritten(stored);
      })
      .then(
        () => {
          for (const [id, editor] of taken ?? [])
            if (this.unwritten.get(id) === editor) this.unwritten.delete(id);
          this.showFailure(undefined);
        },
        error => {
          if (!taken) this.waiting = undefined;
          this.showFailure(messageOf(error));
        },
      );
    return this.waiting;
  }

  private showFailure(failure: string | undefined): void {
    const unstoredIds = failure === undefined ? [] : [...this.unwritten.keys()];
    const shown = this.state.getState();
    if (failure !== shown.failure || !shallow(unstoredIds, shown.unstoredIds))
      this.state.setState({failure, unstoredIds});
    this.showLeft();
  }

  /** Asks which of the stored drafts other tabs have open, and again when such a tab lets go. */
  private async findLeft(): Promise<void> {
    const others = this.withUnwritten(this.collection.items).filter(
      ({id, isLeft}) => id !== this.open?.id && !isLeft,
    );
    const claims = others.length > 0 ? await this.tabs.claims().catch((): string[] => []) : [];
    const claimed = others.map(({id}) => id).filter(id => claims.includes(claimName(id)));
    for (const id of claimed)
      if (!this.openElsewhere.has(id))
        this.tabs.released(claimName(id)).then(() => this.findLeft());
    this.openElsewhere = new Set(claimed);
    this.abandoned = new Set(others.map(({id}) => id).filter(id => !claimed.includes(id)));
    this.showLeft();
  }

  private showLeft(): void {
    const hasAbandonedChanges = ({id, draft, opened}: OpenEditor): boolean =>
      this.abandoned.has(id) && hasNewEntries(draft, opened);
    const left = this.withUnwritten(this.collection.items).filter(
      editor => editor.id !== this.open?.id && (editor.isLeft || hasAbandonedChanges(editor)),
    );
    if (!shallow(left, this.state.getState().left)) this.state.setState({left});
  }
}
