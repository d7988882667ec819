import {useState, type ReactElement} from 'react';
import {Dialog} from '../../../components/base/Dialog';
import {Select} from '../../../components/form/Select';
import type {Duct} from '../../../services/library/items';
import {hasMeasurements} from '../../../services/editor/measurements';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';
import {NONE, useLibraryOptions} from './useLibraryOptions';
import type {DraftProps} from './useDraft';

const nameOf = (duct: Duct): string => duct.name;

export function DuctPicker({draft, dispatch}: Omit<DraftProps, 'state'>): ReactElement | null {
  const {ducts} = useServices().database;
  const items = useRecords(ducts);
  const {options, value} = useLibraryOptions(items, nameOf, 'Entered here', draft.duct);
  const [asked, setAsked] = useState<Duct>();
  if (options.length === 1) return null;
  const take = (duct: Duct, clearMeasurements: boolean): void => {
    setAsked(undefined);
    dispatch({type: 'takeDuct', duct, clearMeasurements});
  };
  const pick = (id: string): void => {
    const duct = ducts.find(id);
    if (id === NONE) dispatch({type: 'set', values: {duct: undefined}});
    else if (duct && hasMeasurements(draft)) setAsked(duct);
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
