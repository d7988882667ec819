import {useState, type ReactElement, type ReactNode} from 'react';
import {UnitsContext} from '../../components/form/UnitSwitch';
import type {UnitId} from '../../services/input/units';
import type {UnitChoices, UnitSwitchId} from '../../services/input/unitSwitches';
import {rememberUnit} from '../../services/settings/preferences';
import {useServices} from './services';
import {useRecord} from './useRecord';

/** Gives number fields the units that were last chosen on this phone. */
export function UnitsProvider({children}: {children: ReactNode}): ReactElement {
  const {preferences} = useServices().database;
  const stored = useRecord(preferences, 'preferences')?.units;
  const [chosenNow, setChosenNow] = useState<UnitChoices>({});
  const choose = (id: UnitSwitchId, unit: UnitId): void => {
    setChosenNow(old => ({...old, [id]: unit}));
    // No reading depends on this write. If it fails, the choice lasts until the app closes.
    rememberUnit(preferences, id, unit).catch(() => undefined);
  };
  return (
    <UnitsContext value={{choices: {...stored, ...chosenNow}, choose}}>{children}</UnitsContext>
  );
}
