import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {RunCheck} from '../../services/runs/checks';
import {
  CHECK_OUTCOME_WORDS,
  CHECK_TITLES,
  CHECKS_NOTE,
  describeCheck,
} from '../../services/runs/checkWords';
import {Panel} from '../base/Panel';
import {Text} from '../base/Text';
import {OutcomeLine, useOutcomeIndent} from '../check/OutcomeLine';

export function RunChecks({checks}: {checks: readonly RunCheck[]}): ReactElement {
  const paddingLeft = useOutcomeIndent();
  return (
    <Panel title="Run checks">
      {checks.map(check => (
        <View key={check.id} testID={`check-${check.id}`} accessible>
          <OutcomeLine
            title={CHECK_TITLES[check.id]}
            outcome={check.outcome}
            word={CHECK_OUTCOME_WORDS[check.outcome]}
          />
          <Text
            face="small"
            tone={check.outcome === 'fail' ? 'text' : 'muted'}
            style={{paddingLeft}}
          >
            {describeCheck(check)}
          </Text>
        </View>
      ))}
      <Text face="small" tone="muted">
        {CHECKS_NOTE}
      </Text>
    </Panel>
  );
}
