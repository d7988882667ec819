import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Verdict} from '../../services/en15259';
import type {Section} from '../../services/sampling';
import {Button} from '../base/Button';
import {steady} from '../base/steady';
import {Heading, Text} from '../base/Text';
import {SideView} from '../diagram/SideView';
import {colours, RADIUS, space} from '../theme';
import {OutletQuestion} from './OutletQuestion';

export type RemedyActions = {
  onShareStatement: (statement: string) => void;
  /** Left out where the calculation cannot be changed. */
  onAnswer?: (endsAtOutlet: boolean) => void;
};

type Props = RemedyActions & Pick<Verdict, 'advice' | 'statement'> & {section: Section};

/** What can be done about a noncompliant section: move the ports, or report the deviation. */
export const Remedies = steady(function Remedies({
  section,
  advice,
  statement,
  onShareStatement,
  onAnswer,
}: Props): ReactElement {
  return (
    <>
      {advice && (
        <View testID="port-advice" style={styles.block}>
          <Heading face="strong">Where the ports could go</Heading>
          <Text>{advice.where}</Text>
          <SideView section={section} place={advice.place} label={advice.where} />
          {advice.assumption &&
            (onAnswer ? (
              <OutletQuestion reason={advice.assumption} onAnswer={onAnswer} />
            ) : (
              <Text face="smallStrong">{advice.assumption}</Text>
            ))}
          <Text face="small">{advice.flowEvidence}</Text>
        </View>
      )}
      {statement && (
        <View style={styles.block}>
          <Heading face="strong">Deviation statement</Heading>
          <Text face="small" selectable testID="statement">
            {statement}
          </Text>
          <Button
            icon="share"
            label="Share deviation statement"
            onPress={() => onShareStatement(statement)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  block: {
    padding: space.m,
    gap: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
  },
});
