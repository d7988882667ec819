import {changesBetween, factsOf, type Change, type Fact} from '../calculation/history';
import type {Files} from '../platform/types';
import {copyOf} from '../reports/archive';
import {fromFileText, headingSchema, toFileText, type StoredReport} from '../reports/file';
import {isListedAlike, titleOf, type Copy, type Report} from '../reports/report';
import {roundedFigure} from '../runs/figures';
import {withItem, type Collection} from '../storage/collection';
import type {Batch} from '../storage/storage';
import {checksum} from '../text/checksum';
import type {ReportEntry} from './entries';
import type {Finding} from './finding';
import {derivedId} from './ids';
import type {Relation} from './relations';

const verdictFacts = ({verdict, wholePct}: Copy): Fact[] =>
  factsOf({verdict, wholePct: wholePct && roundedFigure('wholePct', wholePct)});

/** Merges downloaded reports into what this phone has. A report never changes, so it is known by its points. */
export class ReportMerge {
  /** By the name of the file. */
  private readonly taken = new Map<string, {record: Report; content: StoredReport}>();

  constructor(
    private readonly reports: Collection<Report>,
    private readonly files: Files,
    private readonly at: string,
  ) {}

  async add({item, content}: ReportEntry): Promise<Finding> {
    const text = toFileText(content);
    const incoming = {...item, ...headingSchema.parse(content)};
    const {id, relation} = await this.place(incoming, text);
    const copy = copyOf(derivedId(id, checksum(text)), item.instrument, content);
    if (relation !== 'same') {
      const record = {...incoming, id, copy, failure: undefined, importedAt: this.at};
      this.taken.set(copy.file, {record, content});
    }
    const differences = (): Change[] =>
      item.copy?.verdict ? changesBetween(verdictFacts(item.copy), verdictFacts(copy)) : [];
    return {type: 'reports', relation, name: titleOf(content), differences};
  }

  /** A file is whole before a record points at it. An attempt that was cut off may have written it. */
  async writeTo(batch: Batch): Promise<void> {
    if (this.taken.size === 0) return;
    for (const [file, {record, content}] of this.taken) {
      if (await this.textIn(file)) continue;
      await this.files.remove(file).catch(() => undefined);
      await this.files.write(file, toFileText(content, record.instrument));
    }
    const records = [...this.taken.values()].map(({record}) => record);
    await this.reports.updateIn(batch, items => records.reduce(withItem, items));
  }

  private async place(incoming: Report, text: string): Promise<{id: string; relation: Relation}> {
    const alike = this.reports.items.filter(report => isListedAlike(report, incoming));
    let withoutPoints: Report | undefined;
    for (const report of alike) {
      const stored = report.copy && (await this.textIn(report.copy.file));
      if (stored === text) return {id: report.id, relation: 'same'};
      if (!stored && (!report.copy || report.id === incoming.id)) withoutPoints = report;
    }
    if (withoutPoints) return {id: withoutPoints.id, relation: 'newer'};
    const isIdTaken =
      this.reports.find(incoming.id) ??
      [...this.taken.values()].find(({record}) => record.id === incoming.id);
    const id = isIdTaken ? derivedId(incoming.id, checksum(text)) : incoming.id;
    return {id, relation: alike.length > 0 ? 'diverged' : 'new'};
  }

  private textIn(file: string): Promise<string | undefined> {
    return this.files
      .read(file)
      .then(stored => toFileText(fromFileText(stored)))
      .catch(() => undefined);
  }
}
