import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/base/Dialog';
import {Select} from '../../components/form/Select';
import {hasMeasurements, withLibraryDuct, withoutMeasurements} from '../../services/records/edits';
import type {Duct} from '../../services/records/library';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
import {NONE, useLibraryOptions} from './useLibraryOptions';
import type {DraftProps} from './useDraft';

const nameOf = (duct: Duct): string => duct.name;

export function DuctPicker({draft, edit}: Omit<DraftProps, 'state'>): ReactElement | null {
  const {ducts} = useServices().database;
  const items = useRecords(ducts);
  const {options, value} = useLibraryOptions(items, nameOf, 'Entered here', draft.duct);
  const [asked, setAsked] = useState<Duct>();
  if (options.length === 1) return null;
  const take = (duct: Duct, clear: boolean): void => {
    setAsked(undefined);
    edit(old => withLibraryDuct(clear ? withoutMeasurements(old) : old, duct));
  };
  const pick = (id: string): void => {
    const duct = ducts.find(id);
    if (id === NONE) edit(old => ({...old, duct: undefined}));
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
