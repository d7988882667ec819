import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {SuggestedMoves} from '../../../components/check/PlanNotices';
import {NumberField} from '../../../components/form/NumberField';
import {Segments} from '../../../components/form/Segments';
import {gridForm, type GridForm} from '../../../services/editor/draft';
import {correctionSetAside} from '../../../services/editor/readingNotices';
import {ReadingNotices} from './ReadingNotices';
import type {DraftProps} from './useDraft';

const LINES = [
  {value: '2', label: 'Two lines'},
  {value: '1', label: 'One line'},
];

export function PointsPanel({draft, state, dispatch}: DraftProps): ReactElement {
  const {grid, problems, assessment} = state;
  const {shape} = draft.section;
  const byHand = draft.grids[shape];
  const shown = byHand ?? (grid ? gridForm(shape, grid) : {lines: '', points: ''});
  const form = shape === 'circular' && !byHand ? {...shown, lines: '2'} : shown;
  const set = (part: Partial<GridForm>): void =>
    dispatch({type: 'typeGrid', form: {...form, ...part}});
  const setLines = (lines: string): void =>
    set({lines, ...(grid && {points: String(Number(lines) * Math.max(grid.pointsPerLine, 2))})});
  const field = (id: 'points' | 'lines' | 'pointsPerLine', part: keyof GridForm): ReactElement => (
    <NumberField
      key={id}
      field={id}
      hint={byHand ? 'Set by hand' : 'Suggested'}
      next={id === 'lines' ? 'pointsPerLine' : undefined}
      value={form[part]}
      problem={problems.get(id)}
      onChange={text => set({[part]: text})}
    />
  );
  const setAside = correctionSetAside(draft, state);
  return (
    <Panel title="Sampling plan">
      {shape === 'circular'
        ? field('points', 'points')
        : [field('lines', 'lines'), field('pointsPerLine', 'points')]}
      {shape === 'circular' && (
        <Segments
          label="Sampling lines"
          hideLabel
          value={grid ? String(grid.lines) : form.lines}
          options={LINES}
          onChange={setLines}
        />
      )}
      {byHand && (
        <Button
          kind="quiet"
          label="Use the suggested points"
          onPress={() => dispatch({type: 'followSuggestion'})}
        />
      )}
      <ReadingNotices {...{draft, state, dispatch}} />
      {setAside && <Notice text={setAside} />}
      {assessment && <SuggestedMoves assessment={assessment} />}
    </Panel>
  );
}
