import type {ReactElement} from 'react';
import {changeRow, describeValue, factRow, type Terms} from '../../services/calculation/factWords';
import type {Change, Fact} from '../../services/calculation/history';
import {FactList} from './FactList';

export function Facts({facts, terms}: {facts: readonly Fact[]; terms?: Terms}): ReactElement {
  const rows = facts.map(fact => factRow(fact, terms));
  return <FactList rows={rows.map(row => ({label: row.label, text: describeValue(row)}))} />;
}

/** Each change as old → new. */
export function Changes({
  changes,
  terms,
}: {
  changes: readonly Change[];
  terms?: Terms;
}): ReactElement {
  const rows = changes.map(each => changeRow(each, terms));
  return <FactList noun="changes" rows={rows.map(({label, change}) => ({label, text: change}))} />;
}
