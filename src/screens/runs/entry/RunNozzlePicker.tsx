import type {ReactElement} from 'react';
import {Select} from '../../../components/form/Select';
import type {NozzleCopy} from '../../../services/calculation/inputs';
import {copyOfNozzle, sameNozzle} from '../../../services/calculation/libraryCopies';
import {describeNozzle} from '../../../services/library/items';
import {NONE, useLibraryOptions} from '../../calculate/editor/useLibraryOptions';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';
import type {RunForm} from './WithKeeper';

type Props = Pick<RunForm, 'edit'> & {picked?: NozzleCopy; diameterMm?: number};

/** Fills in the diameter from the library. Typing another one drops the pick. */
export function RunNozzlePicker({picked, diameterMm, edit}: Props): ReactElement | undefined {
  const library = useRecords(useServices().database.nozzles);
  const held = picked?.diameterMm === diameterMm ? picked : undefined;
  const listed = library.find(nozzle => nozzle.id === held?.libraryId && sameNozzle(nozzle, held));
  const choice = useLibraryOptions(
    library,
    describeNozzle,
    'Diameter typed below',
    held && {name: describeNozzle(held), libraryId: listed?.id},
  );
  const pick = (id: string): void => {
    const found = library.find(nozzle => nozzle.id === id);
    if (found || id === NONE) edit({type: 'pickNozzle', nozzle: found && copyOfNozzle(found)});
  };
  return library.length > 0 ? <Select label="Nozzle" {...choice} onChange={pick} /> : undefined;
}
