import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/base/Text';
import {CellRow} from '../../../components/form/CellRow';
import {useUnitOnShow} from '../../../components/form/UnitSwitch';
import {useLargeText, useTextScale} from '../../../components/theme';
import type {TraverseGrid} from '../../../services/calculation/traverse';
import type {RowForm} from '../../../services/editor/draft';
import {QUANTITIES} from '../../../services/input/quantities';
import type {Problem} from '../../../services/input/typedNumber';
import {figure} from '../../../services/text/numbers';
import type {Pasted} from './PasteDialog';
import {ReadingCell, ReadingMessage} from './ReadingField';
import type {Dispatch} from './useDraft';
import type {Place} from './usePlan';

function Lead({position, place}: {position: number; place?: Place}): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <>
      <Text face="cellStrong">{position + 1}</Text>
      {place && (
        <Text face="small" tone="muted" style={styles.place} accessibilityLabel={place.inFull}>
          {hasLargeText ? place.inFull : place.brief}
        </Text>
      )}
    </>
  );
}

const VELOCITY_WIDTH = 70;

function Velocity({velocityMs}: {velocityMs?: number}): ReactElement {
  const hasLargeText = useLargeText();
  const textScale = useTextScale();
  const text = velocityMs === undefined ? '–' : figure(velocityMs, velocityMs < 99.95 ? 1 : 0);
  return (
    // In large text it keeps its width, so that a new figure never wraps the line above the cells.
    <Text
      face="cellStrong"
      testID="point-velocity"
      style={hasLargeText && [styles.velocity, {width: VELOCITY_WIDTH * textScale}]}
    >
      {hasLargeText ? `${text} m/s` : text}
    </Text>
  );
}

type Props = {
  grid: TraverseGrid;
  position: number;
  place?: Place;
  row: RowForm;
  deltaPProblem?: Problem;
  tempProblem?: Problem;
  /** What a blank temperature stands for. */
  gasTempC?: number;
  velocityMs?: number;
  dispatch: Dispatch;
  onPaste: (pasted: Pasted) => void;
};

/** One point: where it is, its two readings, and its velocity. */
export function ReadingRow(props: Props): ReactElement {
  const {grid, position, place, row, deltaPProblem, tempProblem, gasTempC, velocityMs} = props;
  const {dispatch, onPaste} = props;
  // The heading scrolls out of sight, so a blank Δp repeats its unit.
  const unit = useUnitOnShow(QUANTITIES.deltaPPa);
  const deltaP = {grid, position, dispatch, quantity: 'deltaPPa'} as const;
  const temp = {grid, position, dispatch, quantity: 'pointTempC'} as const;
  return (
    <CellRow
      isFirstWider
      lead={<Lead position={position} place={place} />}
      first={
        <ReadingCell
          {...deltaP}
          text={row.deltaPPa}
          problem={deltaPProblem}
          placeholder={unit}
          onPaste={onPaste}
        />
      }
      second={
        <ReadingCell
          {...temp}
          text={row.pointTempC}
          problem={tempProblem}
          placeholder={gasTempC === undefined ? '°C' : figure(Number(gasTempC.toFixed(1)))}
          onPaste={onPaste}
        />
      }
      result={<Velocity velocityMs={velocityMs} />}
    >
      {deltaPProblem && <ReadingMessage {...deltaP} problem={deltaPProblem} />}
      {tempProblem && <ReadingMessage {...temp} problem={tempProblem} />}
    </CellRow>
  );
}

const styles = StyleSheet.create({
  place: {flexShrink: 1},
  velocity: {textAlign: 'right'},
});
