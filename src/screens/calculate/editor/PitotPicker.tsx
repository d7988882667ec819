import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Text} from '../../../components/base/Text';
import {Select} from '../../../components/form/Select';
import type {PitotCopy} from '../../../services/calculation/inputs';
import {describePitot, KP_FORMULA, type Pitot} from '../../../services/library/items';
import {copyOfPitot, samePitot} from '../../../services/calculation/libraryCopies';
import {useServices} from '../../shared/services';
import {useRecord, useRecords} from '../../shared/useRecord';
import {LibraryDiffers} from './LibraryDiffers';
import type {Dispatch} from './useDraft';
import {NONE, useLibraryOptions} from './useLibraryOptions';
import {useNewItem} from './useNewItem';

const nameOf = (pitot: Pitot): string => pitot.name;

type Props = {pitot?: PitotCopy; dispatch: Dispatch; onAddPitot: (id: string) => void};

export function PitotPicker({pitot, dispatch, onAddPitot}: Props): ReactElement {
  const {pitots} = useServices().database;
  const choice = useLibraryOptions(useRecords(pitots), nameOf, 'Not chosen', pitot);
  const inLibrary = useRecord(pitots, pitot?.libraryId);
  const take = (taken?: Pitot): void =>
    dispatch({type: 'set', values: {pitot: taken && copyOfPitot(taken)}});
  const newPitotId = useNewItem(pitots, take);
  const pick = (id: string): void => {
    const picked = pitots.find(id);
    if (picked || id === NONE) take(picked);
  };
  return (
    <>
      <Select label="Pitot" {...choice} onChange={pick} />
      {pitot && <Text face="small" tone="muted">{`${describePitot(pitot)}. ${KP_FORMULA}`}</Text>}
      {pitot && inLibrary && !samePitot(inLibrary, pitot) && (
        <LibraryDiffers
          text={`The library now has: ${describePitot(inLibrary)}.`}
          onTake={() => take(inLibrary)}
        />
      )}
      <Button
        kind="quiet"
        icon="add"
        label="Add a pitot"
        onPress={() => onAddPitot(newPitotId())}
      />
    </>
  );
}
