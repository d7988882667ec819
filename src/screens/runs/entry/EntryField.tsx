import type {ReactElement} from 'react';
import {FieldMessage} from '../../../components/form/FieldMessage';
import {NumberField} from '../../../components/form/NumberField';
import {cellId, cellLabel, fieldLabel, type Cell} from '../../../services/runs/entries';
import type {CellProblem} from '../../../services/runs/readEntries';
import {figure} from '../../../services/text/numbers';
import type {RunForm} from './WithKeeper';

// A cell comes as two plain props, so that typing in one field redraws no other.
type Entry = Pick<RunForm, 'edit'> & {
  field: Cell['field'];
  position?: number;
  problem: CellProblem | undefined;
};

type Props = Entry & {
  text: string | undefined;
  /** What a blank stands for. It is shown greyed. */
  fallback?: number;
  hint?: string;
  next?: string;
  isCell?: boolean;
};

function m3Action({
  problem,
  edit,
}: Pick<Entry, 'problem' | 'edit'>): {label: string; onPress: () => void} | undefined {
  return problem?.mayAllBeM3
    ? {label: 'All readings are in m³', onPress: () => edit({type: 'readMeterInM3'})}
    : undefined;
}

/** One entry of a run. */
export function EntryField({
  field,
  position,
  text = '',
  problem,
  fallback,
  hint,
  next,
  isCell,
  edit,
}: Props): ReactElement {
  const cell = {field, position} as Cell;
  return (
    <NumberField
      {...{problem, hint, next, isCell}}
      field={cellId(cell)}
      quantity={field}
      label={isCell ? cellLabel(cell) : fieldLabel(field)}
      value={text}
      placeholder={fallback === undefined ? undefined : figure(fallback)}
      action={m3Action({problem, edit})}
      onChange={typed => edit({type: 'type', cell, text: typed})}
    />
  );
}

/** A table cell's problem, under its row. */
export function CellMessage({
  problem,
  edit,
}: Pick<Entry, 'problem' | 'edit'>): ReactElement | undefined {
  return (
    problem && (
      <FieldMessage
        problem={problem}
        label={cellLabel(problem.cell)}
        isWrong={!problem.unfinished}
        action={m3Action({problem, edit})}
        onChange={text => edit({type: 'type', cell: problem.cell, text})}
      />
    )
  );
}
