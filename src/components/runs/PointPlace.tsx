import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accessAt} from '../../services/runs/guidance';
import type {Run} from '../../services/runs/run';
import {outOfReach, portLetter} from '../../services/sampling';
import {mm} from '../../services/text/numbers';
import {Badge} from '../base/Badge';
import {Text} from '../base/Text';
import {space} from '../theme';

type Props = Pick<Run, 'section' | 'plan'> & {position: number};

/** Where the probe goes, and when it changes port. */
export function PointPlace({section, plan, position}: Props): ReactElement | undefined {
  const [before, here, next] = [-1, 0, 1].map(step => accessAt({section, plan}, position + step));
  if (!here) return undefined;
  const port = portLetter(here.port);
  return (
    <View testID="place" style={styles.place}>
      <View style={styles.line}>
        <Text face="display">{`Port ${port}`}</Text>
        <Text face="display" style={styles.mark}>
          {here.markMm === undefined ? `Depth ${mm(here.depthMm)}` : `Mark ${mm(here.markMm)}`}
        </Text>
      </View>
      {before && before.port !== here.port && (
        <Badge tone="caution" icon="warning" label={`Change to port ${port}`} />
      )}
      {next && next.port !== here.port && (
        <Text
          face="small"
          tone="muted"
        >{`Last point here. Port ${portLetter(next.port)} is next.`}</Text>
      )}
      {outOfReach(section, plan)?.points.includes(position + 1) && (
        <Badge tone="fail" icon="warning" label="Out of the probe’s reach" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {maxWidth: '100%'},
  place: {gap: space.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
