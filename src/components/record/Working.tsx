import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Step} from '../../services/calculation/steps';
import {Button} from '../base/Button';
import {Heading, Text} from '../base/Text';

type Props = {steps: readonly Step[]; assumptions: readonly string[]};

/** Each figure's formula with its numbers, behind a button. */
export function Working({steps, assumptions}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={open ? 'collapse' : 'expand'}
        label={open ? 'Hide working' : 'Show working'}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <>
          {steps.map(({label, formula, numbers, result}) => (
            <View key={label} testID="step" accessible>
              <Text face="smallStrong">{label}</Text>
              <Text face="small" tone="muted">
                {formula}
              </Text>
              <Text face="cell">
                {`${numbers} = `}
                <Text face="cellStrong">{result}</Text>
              </Text>
            </View>
          ))}
          <Heading face="strong">Assumptions</Heading>
          {assumptions.map(sentence => (
            <Text key={sentence} face="small">
              {sentence}
            </Text>
          ))}
        </>
      )}
    </>
  );
}
