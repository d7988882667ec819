import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../components/base/Dialog';
import {Select} from '../../../components/form/Select';
import type {Duct} from '../../../services/library/items';
import type {Origin} from '../../../services/library/duct';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';
import {NONE, useLibraryOptions} from './useLibraryOptions';
import type {Dispatch} from './useDraft';

const nameOf = (duct: Duct): string => duct.name;

type Props = {origin?: Origin; hasMeasurements: boolean; dispatch: Dispatch};

export function DuctPicker({origin, hasMeasurements, dispatch}: Props): ReactElement | null {
  const {ducts} = useServices().database;
  const items = useRecords(ducts);
  const {options, value} = useLibraryOptions(items, nameOf, 'Entered here', origin);
  const [asked, setAsked] = useState<Duct>();
  if (options.length === 1) return null;
  const take = (duct: Duct, clearMeasurements: boolean): void => {
    setAsked(undefined);
    dispatch({type: 'takeDuct', duct, clearMeasurements});
  };
  const pick = (id: string): void => {
    const duct = ducts.find(id);
    if (id === NONE) dispatch({type: 'set', values: {duct: undefined}});
    else if (duct && hasMeasurements) setAsked(duct);
    else if (duct) take(duct, false);
  };
  return (
    <>
      <Select label="Library duct" value={value} options={options} onChange={pick} />
      {asked && (
        <Dialog
          title={`Are the measurements from “${asked.name}”?`}
          onClose={() => setAsked(undefined)}
          actions={[
            {label: 'Keep the measurements', onPress: () => take(asked, false)},
            {kind: 'danger', label: 'Clear the measurements', onPress: () => take(asked, true)},
          ]}
        />
      )}
    </>
  );
}
