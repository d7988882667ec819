import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {QUANTITIES, type QuantityId} from '../../services/input/quantities';
import {space} from '../theme';
import {CellHeading} from './CellRow';
import {UnitSwitch} from './UnitSwitch';

/** Heads a column of cells. Its unit, where that can be switched, switches them all. */
export function QuantityHeading({id, label}: {id: QuantityId; label: string}): ReactElement {
  const {unit, unitSwitch} = QUANTITIES[id];
  if (!unitSwitch) return <CellHeading>{`${label}, ${unit}`}</CellHeading>;
  return (
    <View style={styles.heading}>
      <CellHeading>{label}</CellHeading>
      <UnitSwitch id={unitSwitch} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs},
});
