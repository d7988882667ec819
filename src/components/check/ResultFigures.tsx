import type {ReactElement} from 'react';
import {View} from 'react-native';
import {cautionsOf, figuresOf} from '../../services/records/figures';
import type {Results} from '../../services/records/results';
import {figure} from '../../services/text/numbers';
import {Notice} from '../base/Notice';
import {Text} from '../base/Text';

export function ResultFigures({results}: {results: Results}): ReactElement {
  return (
    <>
      {cautionsOf(results).map(caution => (
        <Notice key={caution} tone="caution" text={caution} />
      ))}
      {figuresOf(results).map(({label, value, unit, decimals}) => (
        <View key={label} accessible>
          <Text face="small" tone="muted">
            {label}
          </Text>
          <Text face="figure">{`${figure(value, decimals)} ${unit}`}</Text>
        </View>
      ))}
    </>
  );
}
