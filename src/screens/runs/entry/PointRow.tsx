import type {ReactElement} from 'react';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {CellRow} from '../../../components/form/CellRow';
import {colours} from '../../../components/theme';
import {cellId, type PointEntries, type PointField} from '../../../services/runs/entries';
import {accessAt} from '../../../services/runs/guidance';
import type {CellProblem} from '../../../services/runs/readEntries';
import type {Run} from '../../../services/runs/run';
import {cellAfter} from '../../../services/runs/steps';
import {isOutside} from '../../../services/runs/verdict';
import {describeRatio} from '../../../services/runs/verdictWords';
import {portLetter, ratioDecimals} from '../../../services/sampling';
import {figure} from '../../../services/text/numbers';
import {CellMessage, EntryField} from './EntryField';
import type {RunForm} from './WithKeeper';

function Ratio({ratioPct}: {ratioPct: number}): ReactElement {
  const fails = isOutside(ratioPct);
  return (
    <>
      <Text
        face="cellStrong"
        tone={fails ? 'fail' : 'text'}
        accessibilityLabel={`${describeRatio(ratioPct)}${fails ? ', outside the limits' : ''}`}
      >
        {figure(ratioPct, ratioDecimals(ratioPct))}
      </Text>
      {fails && <Icon name="fail" colour={colours.fail} size={16} />}
    </>
  );
}

// The two cells come as plain props, so that typing in one row redraws no other.
type Props = Pick<Run, 'section' | 'plan'> &
  Pick<RunForm, 'edit'> & {
    position: number;
    texts: PointEntries;
    left: PointField;
    right: PointField;
    leftProblem?: CellProblem;
    rightProblem?: CellProblem;
    leftFallback?: number;
    rightFallback?: number;
    ratioPct?: number;
  };

export function PointRow(props: Props): ReactElement {
  const {section, plan, position, texts, left, right, ratioPct, edit} = props;
  const {leftProblem, rightProblem, leftFallback, rightFallback} = props;
  const access = accessAt({section, plan}, position);
  const cell = (field: PointField, problem?: CellProblem, fallback?: number): ReactElement => (
    <EntryField
      isCell
      {...{field, position, problem, fallback, edit}}
      text={texts[field]}
      next={cellId(cellAfter(field, position, plan.points.length))}
    />
  );
  return (
    <CellRow
      lead={
        <>
          <Text face="cellStrong">{position + 1}</Text>
          <Text face="small" tone="muted">
            {access && `${portLetter(access.port)} ${figure(access.markMm ?? access.depthMm)}`}
          </Text>
        </>
      }
      first={cell(left, leftProblem, leftFallback)}
      second={cell(right, rightProblem, rightFallback)}
      result={ratioPct !== undefined && <Ratio ratioPct={ratioPct} />}
    >
      <CellMessage problem={leftProblem} edit={edit} />
      <CellMessage problem={rightProblem} edit={edit} />
    </CellRow>
  );
}
