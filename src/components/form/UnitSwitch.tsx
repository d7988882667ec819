import {createContext, useContext, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Quantity} from '../../services/input/quantities';
import type {UnitId} from '../../services/input/units';
import {
  chosenUnit,
  UNIT_SWITCHES,
  unitAfter,
  type UnitChoices,
  type UnitSwitchId,
} from '../../services/input/unitSwitches';
import {Icon} from '../base/Icon';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {colours, RADIUS, space, TARGET} from '../theme';

type Units = {choices: UnitChoices; choose: (id: UnitSwitchId, unit: UnitId) => void};

export const UnitsContext = createContext<Units>({choices: {}, choose: () => undefined});

/** The unit that a quantity is typed and shown in on this phone. */
export function useUnitOnShow({unit, unitSwitch}: Quantity): UnitId {
  const {choices} = useContext(UnitsContext);
  return unitSwitch ? chosenUnit(unitSwitch, choices) : unit;
}

/** Shows a unit, and goes on to the next at a tap. Every field of its kind follows. */
export function UnitSwitch({id}: {id: UnitSwitchId}): ReactElement {
  const {choices, choose} = useContext(UnitsContext);
  const unit = chosenUnit(id, choices);
  const next = unitAfter(id, unit);
  return (
    <Tappable
      role="button"
      aria-label={`Unit of ${UNIT_SWITCHES[id].noun}: ${unit}`}
      accessibilityHint={`Switches to ${next}`}
      onPress={() => choose(id, next)}
      style={({pressed}) => [styles.unit, pressed && styles.pressed]}
    >
      <Text face="smallStrong" tone="accent">
        {unit}
      </Text>
      <Icon name="switch" colour={colours.accent} size={14} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  unit: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingLeft: 6,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS - 2,
    backgroundColor: colours.accentTint,
  },
  pressed: {opacity: 0.65},
});
