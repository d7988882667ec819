import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {SuggestedMoves} from '../../../components/check/PlanNotices';
import {NumberField} from '../../../components/form/NumberField';
import {Segments} from '../../../components/form/Segments';
import {reachNote} from '../../../services/calculation/positions';
import {gridForm, type GridForm} from '../../../services/editor/draft';
import {correctionSetAside} from '../../../services/editor/readingNotices';
import type {Problem} from '../../../services/input/typedNumber';
import type {Shape} from '../../../services/sampling';
import {ReadingNotices} from './ReadingNotices';
import type {Dispatch, DraftProps} from './useDraft';

const LINES = [
  {value: '2', label: 'Two lines'},
  {value: '1', label: 'One line'},
];

type GridProps = GridForm & {
  shape: Shape;
  isByHand: boolean;
  /** The grid that the texts come to, while they are valid. */
  validLines?: number;
  validPointsPerLine?: number;
  linesProblem?: Problem;
  pointsProblem?: Problem;
  dispatch: Dispatch;
};

function GridFields({
  shape,
  lines,
  points,
  isByHand,
  validLines,
  validPointsPerLine,
  linesProblem,
  pointsProblem,
  dispatch,
}: GridProps): ReactElement {
  const hint = isByHand ? 'Set by hand' : 'Suggested';
  const set = (part: Partial<GridForm>): void =>
    dispatch({type: 'typeGrid', form: {lines, points, ...part}});
  const pickLines = (picked: string): void =>
    set({
      lines: picked,
      points: validPointsPerLine
        ? String(Number(picked) * Math.max(validPointsPerLine, 2))
        : points,
    });
  const isCircular = shape === 'circular';
  return (
    <>
      {!isCircular && (
        <NumberField
          field="lines"
          next="pointsPerLine"
          hint={hint}
          value={lines}
          problem={linesProblem}
          onChange={text => set({lines: text})}
        />
      )}
      <NumberField
        key={shape}
        field={isCircular ? 'points' : 'pointsPerLine'}
        hint={hint}
        value={points}
        problem={pointsProblem}
        onChange={text => set({points: text})}
      />
      {isCircular && (
        <Segments
          label="Sampling lines"
          hideLabel
          value={String(validLines ?? lines)}
          options={LINES}
          onChange={pickLines}
        />
      )}
    </>
  );
}

export function PointsPanel({draft, state, dispatch}: DraftProps): ReactElement {
  const {grid, section, plan, problems, assessment} = state;
  const {shape} = draft.section;
  const byHand = draft.grids[shape];
  const {lines, points} = byHand ?? (grid ? gridForm(shape, grid) : {lines: '', points: ''});
  const setAside = correctionSetAside(draft, state);
  const reach = section && plan && reachNote(section, plan);
  const followSuggestion = (): void => dispatch({type: 'followSuggestion'});
  return (
    <Panel title="Sampling plan">
      <GridFields
        {...{shape, points, dispatch}}
        lines={shape === 'circular' && !byHand ? '2' : lines}
        isByHand={byHand !== undefined}
        validLines={grid?.lines}
        validPointsPerLine={grid?.pointsPerLine}
        linesProblem={problems.get('lines')}
        pointsProblem={problems.get('points') ?? problems.get('pointsPerLine')}
      />
      {byHand && (
        <Button kind="quiet" label="Use the suggested points" onPress={followSuggestion} />
      )}
      <ReadingNotices {...{draft, state, dispatch}} />
      {reach && <Notice tone="caution" text={reach} />}
      {setAside && <Notice text={setAside} />}
      {assessment && <SuggestedMoves assessment={assessment} />}
    </Panel>
  );
}
