import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PortAdvice} from '../../services/en15259';
import {describeGrid, type Grid, type Section} from '../../services/sampling';
import {Box} from '../base/Box';
import {Button} from '../base/Button';
import {Text} from '../base/Text';
import {SideView} from '../diagram/SideView';
import {space} from '../theme';
import {OutletQuestion} from './OutletQuestion';

/** Left out where the calculation cannot be changed. */
export type AdviceActions = {
  onAnswer?: (endsAtOutlet: boolean) => void;
  onTakeDenser?: (grid: Grid) => void;
};

type Props = AdviceActions & {section: Section; advice: PortAdvice};

function TodayStep({number, text}: {number: number; text: string}): ReactElement {
  return (
    <View style={styles.step}>
      <Text face="smallStrong">{`${number}.`}</Text>
      <Text face="small" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

function Today({section, advice: {today, denser}, onTakeDenser}: Props): ReactElement {
  return (
    <Box title="What can be done today" testID="today">
      {today.map((step, place) => (
        <TodayStep key={step} number={place + 1} text={step} />
      ))}
      {denser && onTakeDenser && (
        <Button
          label={`Use ${describeGrid(section.shape, denser)}`}
          onPress={() => onTakeDenser(denser)}
        />
      )}
    </Box>
  );
}

function PortPlace({section, advice: {where, place, assumption}, onAnswer}: Props): ReactElement {
  return (
    <Box title="Where the ports could go" testID="port-advice">
      <Text>{where}</Text>
      <SideView section={section} place={place} label={where} />
      {assumption &&
        (onAnswer ? (
          <OutletQuestion reason={assumption} onAnswer={onAnswer} />
        ) : (
          <Text face="smallStrong">{assumption}</Text>
        ))}
    </Box>
  );
}

/** What to do about a length that fails. Where no place for the ports would pass, today's steps lead. */
export function LengthAdvice(props: Props): ReactElement {
  const {canMove} = props.advice;
  return (
    <>
      {!canMove && <Today {...props} />}
      <PortPlace {...props} />
      {canMove && <Today {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: space.s},
  words: {flex: 1},
});
