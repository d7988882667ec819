import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow} from '../../components/base/Button';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {ReachNotice} from '../../components/check/ReachNotice';
import {StatusBadge} from '../../components/check/StatusBadge';
import {PointReadout} from '../../components/diagram/PointReadout';
import {PointWarnings} from '../../components/diagram/PointWarnings';
import {ProbeDiagram} from '../../components/diagram/ProbeDiagram';
import {space} from '../../components/theme';
import type {StackProps} from '../../navigation/routes';
import type {Calculation} from '../../services/calculation/calculation';
import {savedAssessment} from '../../services/calculation/outcome';
import {positionsKey} from '../../services/calculation/positions';
import {describeGrid, describeSize} from '../../services/sampling';
import {WithCalculation} from '../shared/WithCalculation';

export function PositionsScreen({route}: StackProps<'Positions'>): ReactElement {
  return (
    <WithCalculation id={route.params.id}>
      {calculation => <Positions calculation={calculation} />}
    </WithCalculation>
  );
}

function Positions({calculation}: {calculation: Calculation}): ReactElement | null {
  const assessment = savedAssessment(calculation);
  const [selected, select] = useState(0);
  const point = assessment.plan.points[selected];
  if (!point) return null;
  const {section, plan, verdict} = assessment;
  const count = plan.points.length;
  const step = (by: number): void => select(old => (old + count + by) % count);
  const footer = (
    <ButtonRow>
      <Button
        grow
        icon="previous"
        label="Previous"
        repeats
        disabled={count < 2}
        onPress={() => step(-1)}
      />
      <Button grow icon="next" label="Next" repeats disabled={count < 2} onPress={() => step(1)} />
    </ButtonRow>
  );
  return (
    <Page footer={footer}>
      <Panel>
        <View style={styles.point}>
          <PointReadout
            section={section}
            plan={plan}
            results={calculation.outcome.results}
            point={point}
            number={selected + 1}
          />
          <ProbeDiagram section={section} plan={plan} selected={selected} onSelect={select} />
          {/* Under the diagram, so that a warning never moves it from under the finger. */}
          <PointWarnings section={section} plan={plan} point={point} number={selected + 1} />
          <ReachNotice section={section} plan={plan} />
          <View style={styles.status}>
            <StatusBadge verdict={verdict} />
          </View>
        </View>
      </Panel>
      <Panel title={`${describeSize(section)}, ${describeGrid(section.shape, plan)}`}>
        <Text face="small" tone="muted">
          {positionsKey(section, calculation.outcome.results)}
        </Text>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  point: {gap: space.s, marginTop: -space.s},
  status: {gap: space.xs},
});
