import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  BASIS_WORDS,
  describeFigure,
  describeRange,
  FIGURES,
} from '../../services/calculation/figures';
import type {NozzleCopy} from '../../services/calculation/inputs';
import {compareNozzles, type ComparedNozzle} from '../../services/calculation/nozzleComparison';
import type {Sized} from '../../services/calculation/sizing';
import {describeNozzle, type Nozzle} from '../../services/library/items';
import {LEAST_DUST_NOZZLE_MM, NOZZLE_TOLERANCE_PCT} from '../../services/sampling';
import {figureApart, mm} from '../../services/text/numbers';
import {Button} from '../base/Button';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {colours, space, TARGET} from '../theme';

type Picking = {onPick?: (nozzle: NozzleCopy) => void};

function describeDeviation(deviationPct: number): string {
  const off = Math.abs(deviationPct);
  if (off < 0.05) return 'The ideal size';
  return `${figureApart(off, [NOZZLE_TOLERANCE_PCT], 1)} % ${deviationPct > 0 ? 'over' : 'under'} the ideal`;
}

function NozzleRow({row, onPick}: Picking & {row: ComparedNozzle}): ReactElement {
  const {
    nozzle,
    deviationPct,
    flowRangeLmin: range,
    isChosen,
    isNearest,
    isSmallForDust,
    isInLibrary,
  } = row;
  const flow = {...FIGURES.flowToSetLmin, range, value: range[0]};
  const marks = [isChosen && 'Chosen', isNearest && 'Nearest'].filter(Boolean).join(' · ');
  const notes = [
    isSmallForDust && `Under ${mm(LEAST_DUST_NOZZLE_MM)}`,
    !isInLibrary && 'Not in the library',
  ]
    .filter(Boolean)
    .join(' · ');
  const content = (
    <>
      <View style={styles.line}>
        <Text face="strong" style={styles.words}>
          {describeNozzle(nozzle)}
        </Text>
        <Text face="cellStrong" style={styles.words}>
          {describeRange(flow) ?? describeFigure(flow)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text face="small" tone="muted" style={styles.words}>
          {describeDeviation(deviationPct)}
        </Text>
        {marks ? (
          <Text face="smallStrong" tone="accent" style={styles.words}>
            {marks}
          </Text>
        ) : null}
        {notes ? (
          <Text face="small" tone="caution" style={styles.words}>
            {notes}
          </Text>
        ) : null}
      </View>
    </>
  );
  const style = [styles.row, isChosen && styles.chosen];
  return onPick ? (
    <Tappable
      testID="compared-nozzle"
      role="button"
      onPress={() => onPick(nozzle)}
      style={({pressed}) => [style, pressed && styles.pressed]}
    >
      {content}
    </Tappable>
  ) : (
    <View testID="compared-nozzle" accessible style={style}>
      {content}
    </View>
  );
}

/** What each nozzle of the library would ask of the pump. */
export function NozzleComparison({
  library,
  sized,
  onPick,
}: Picking & {library: readonly Nozzle[]; sized: Sized}): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  const {rows, leftOut} = compareNozzles(library, sized, showsAll);
  if (rows.length === 0) return null;
  const ideal = describeFigure({...FIGURES.idealMm, value: sized.idealMm});
  return (
    <View style={styles.list}>
      <Text face="small" tone="muted">
        {`The ideal is ${ideal}. Flows are the lowest and highest to set at a point, ${BASIS_WORDS[sized.basis]}.${onPick ? ' Tap a nozzle to use it.' : ''}`}
      </Text>
      <View style={styles.rows}>
        {rows.map(row => (
          <NozzleRow
            key={row.isInLibrary ? row.nozzle.libraryId : 'held'}
            row={row}
            onPick={onPick}
          />
        ))}
      </View>
      {rows.some(row => row.isSmallForDust) && (
        <Text
          face="small"
          tone="caution"
        >{`Under ${mm(LEAST_DUST_NOZZLE_MM)} is smaller than dust methods commonly ask for.`}</Text>
      )}
      {leftOut > 0 && (
        <Button
          kind="quiet"
          label={`Show all ${rows.length + leftOut} nozzles`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.s},
  rows: {borderTopWidth: 1, borderColor: colours.rule},
  row: {
    minHeight: TARGET,
    padding: space.s,
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  chosen: {backgroundColor: colours.accentTint},
  pressed: {backgroundColor: colours.page},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  words: {flexShrink: 1},
});
