import type {ReactElement, ReactNode} from 'react';
import {ratioScene, type RatedPoint} from '../../services/drawing';
import {countFailed, type RunCheck} from '../../services/runs/checks';
import {describeFailedChecks} from '../../services/runs/checkWords';
import type {Judgement} from '../../services/runs/verdict';
import {describeJudgement, describeRatio} from '../../services/runs/verdictWords';
import {Badge, BadgeRow} from '../base/Badge';
import {Text} from '../base/Text';
import {SceneView} from '../diagram/SceneView';
import {VerdictBadge} from '../instruments/badges';

export function FailedChecksBadge({count}: {count: number}): ReactElement | null {
  if (count === 0) return null;
  return <Badge label={describeFailedChecks(count)} tone="caution" icon="warning" />;
}

type Props = {
  judgement: Judgement;
  checks: readonly RunCheck[];
  points: readonly RatedPoint[];
  /** More badges. */
  children?: ReactNode;
};

/** The verdict, its reason and the chart: the same for a typed run and a downloaded report. */
export function RunVerdict({judgement, checks, points, children}: Props): ReactElement {
  const {verdict, wholePct} = judgement;
  return (
    <>
      <BadgeRow>
        <VerdictBadge verdict={verdict} />
        <FailedChecksBadge count={countFailed(checks)} />
        {children}
      </BadgeRow>
      {wholePct !== undefined && (
        <Text face="display" testID="whole-run">{`Whole run ${describeRatio(wholePct)}`}</Text>
      )}
      <Text>{describeJudgement(judgement)}</Text>
      {points.length > 0 && <SceneView scene={ratioScene(points, wholePct)} />}
    </>
  );
}
