import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {NozzleComparison} from '../../../components/check/NozzleComparison';
import {Select} from '../../../components/form/Select';
import type {NozzleCopy} from '../../../services/calculation/inputs';
import {describeNozzle} from '../../../services/library/items';
import {copyOfNozzle, sameNozzle} from '../../../services/calculation/libraryCopies';
import {pickedNozzle, type Sized} from '../../../services/calculation/sizing';
import {useServices} from '../../shared/services';
import {useRecord, useRecords} from '../../shared/useRecord';
import {LibraryDiffers} from './LibraryDiffers';
import type {Dispatch} from './useDraft';
import {NONE, useLibraryOptions} from './useLibraryOptions';

type Props = {
  /** The draft's: the one picked, or the one that the app chose at the last Save. */
  held?: NozzleCopy;
  sized: Sized;
  dispatch: Dispatch;
};

export function NozzlePicker({held, sized, dispatch}: Props): ReactElement {
  const {nozzles} = useServices().database;
  const library = useRecords(nozzles);
  const chosen = sized.chosen?.nozzle;
  const picked = pickedNozzle({nozzle: held});
  const inLibrary = useRecord(nozzles, picked?.libraryId);
  const differs = inLibrary !== undefined && !sameNozzle(inLibrary, picked);
  const choice = useLibraryOptions(
    library,
    describeNozzle,
    'Nearest to the ideal',
    // The picker must name the diameter that is used, so a changed library item is not shown as picked.
    picked && {name: describeNozzle(picked), libraryId: differs ? undefined : picked.libraryId},
  );
  const take = (nozzle?: NozzleCopy): void => dispatch({type: 'set', values: {nozzle}});
  const pick = (id: string): void => {
    const found = nozzles.find(id);
    if (found || id === NONE) take(found && copyOfNozzle(found));
  };
  return (
    <>
      <Select label="Nozzle" {...choice} onChange={pick} />
      {differs && (
        <LibraryDiffers
          text={`The library now has: ${describeNozzle(inLibrary)}.`}
          onTake={() => take(copyOfNozzle(inLibrary))}
        />
      )}
      {held && !sameNozzle(held, chosen) && (
        <Notice
          tone="caution"
          text={`This was saved with ${describeNozzle(held)}. ${chosen ? `The nearest is now ${describeNozzle(chosen)}.` : 'The library has no nozzle now.'}`}
        >
          <Button
            label={`Keep ${describeNozzle(held)}`}
            onPress={() => take({...held, isNearest: undefined})}
          />
        </Notice>
      )}
      <NozzleComparison
        library={library}
        sized={sized}
        onPick={nozzle => take({...nozzle, isNearest: undefined})}
      />
    </>
  );
}
