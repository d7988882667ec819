import type {Change} from '../calculation/history';
import type {Relation} from './relations';
import type {RecordType} from './store';

/** What an import makes of one record. */
export type Finding = {
  type: RecordType;
  relation: Relation;
  /** For a run, its calculation's. */
  name: string;
  runNumber?: number;
  /** From the file's figures to those that this version works out. Only for a record that is taken. */
  differences?: () => Change[];
};

export const isTaken = (relation: Relation): boolean => relation !== 'same' && relation !== 'older';
