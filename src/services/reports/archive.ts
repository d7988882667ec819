import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {modelOf} from '../instruments/models';
import {reportContentSchema, type ReportContent} from '../instruments/values';
import type {Files} from '../platform/types';
import {stamp} from '../records/stamps';
import type {Collection} from '../storage/collection';
import {parseJson} from '../text/json';
import {isSameReport, type RemoteReport, type Report} from './report';
import {verify} from './verification';

const FORMAT_VERSION = 1;
const fileSchema = z.object({version: z.literal(FORMAT_VERSION), report: reportContentSchema});

/**
 * The reports on this phone: a record each, and the points in a file. Files are named by the app and
 * hold its own format, so they outlive any change of protocol.
 */
export class Archive {
  constructor(
    readonly reports: Collection<Report>,
    private readonly files: Files,
  ) {}

  find(remote: RemoteReport): Report | undefined {
    return this.reports.items.find(report => isSameReport(report, remote));
  }

  /** Gives the report a record, if it has none, that says why its download did not finish. */
  async noteFailure(remote: RemoteReport, failure: string): Promise<void> {
    await this.change(remote, {failure});
  }

  /** Forgets a download that did not finish. A good copy stays. */
  forgetFailure(remote: RemoteReport): Promise<void> {
    return this.reports.update(items =>
      items.flatMap(item => {
        if (!isSameReport(item, remote)) return item;
        return item.copy ? {...item, failure: undefined} : [];
      }),
    );
  }

  /** The new file is whole before the record points at it, and the old one goes only after that. */
  async store(remote: RemoteReport, report: ReportContent): Promise<void> {
    const file = uuid();
    const {instrument} = remote;
    const verdict = modelOf(instrument).isokinetic ? verify(report.points).verdict : undefined;
    const old = this.find(remote)?.copy;
    try {
      await this.files.write(file, JSON.stringify({version: FORMAT_VERSION, report}));
      await this.change(remote, {
        instrument,
        title: report.title,
        copy: {file, verdict},
        failure: undefined,
      });
    } catch (error) {
      await this.discard(file);
      throw error;
    }
    await this.discard(old?.file);
  }

  async open(file: string): Promise<ReportContent> {
    const stored = fileSchema.safeParse(parseJson(await this.files.read(file))).data;
    if (!stored) throw new Error('Its file is damaged, or from a newer version of the app.');
    return stored.report;
  }

  async remove({id, copy}: Report): Promise<void> {
    await this.reports.remove(id);
    await this.discard(copy?.file);
  }

  private change(remote: RemoteReport, changes: Partial<Report>): Promise<void> {
    const {instrument, remoteId, title, startedAt} = remote;
    return this.reports.update(items =>
      items.some(item => isSameReport(item, remote))
        ? items.map(item =>
            isSameReport(item, remote) ? {...item, ...changes, ...stamp(item)} : item,
          )
        : [{instrument, remoteId, title, startedAt, ...changes, ...stamp()}, ...items],
    );
  }

  /** A file that no record points at only takes up room, so failing to remove it is no failure. */
  private async discard(file: string | undefined): Promise<void> {
    if (file) await this.files.remove(file).catch(() => undefined);
  }
}
