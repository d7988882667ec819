import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {OutletQuestion} from '../../../components/check/OutletQuestion';
import {SectionPreview} from '../../../components/diagram/SectionPreview';
import {SectionFields} from '../../../components/form/SectionFields';
import {OUTLET_QUESTION_REASON, relocation, verdictAwaitsRunEnd} from '../../../services/en15259';
import {hasMeasurements} from '../../../services/editor/measurements';
import {previewOf} from '../../../services/editor/preview';
import {isSameSection} from '../../../services/library/duct';
import type {Section} from '../../../services/sampling';
import {useServices} from '../../shared/services';
import {useRecord} from '../../shared/useRecord';
import {DuctPicker} from './DuctPicker';
import {LibraryDiffers} from './LibraryDiffers';
import type {DraftProps} from './useDraft';
import {useNewItem} from './useNewItem';

type Props = DraftProps & {autoFocus: boolean; onAddDuct: (id: string, section?: Section) => void};

export function DuctFields({draft, state, dispatch, autoFocus, onAddDuct}: Props): ReactElement {
  const {section, problems} = state;
  const {ducts} = useServices().database;
  const inLibrary = useRecord(ducts, draft.duct?.libraryId);
  const newDuctId = useNewItem(ducts, ({id, name}) =>
    dispatch({type: 'set', values: {duct: {libraryId: id, name}}}),
  );
  const answer = (endsAtOutlet: boolean): void => dispatch({type: 'answerOutlet', endsAtOutlet});
  // Where a length fails, the question is asked with the advice that it would change.
  const asksHere = section && !relocation(section) && verdictAwaitsRunEnd(section);
  return (
    <>
      <DuctPicker
        origin={draft.duct}
        hasMeasurements={hasMeasurements(draft)}
        dispatch={dispatch}
      />
      <SectionFields
        form={draft.section}
        problems={problems}
        onEdit={change => dispatch({type: 'changeSection', change})}
        autoFocus={autoFocus}
        preview={<SectionPreview shape={draft.section.shape} {...previewOf(draft, state)} />}
        question={asksHere && <OutletQuestion reason={OUTLET_QUESTION_REASON} onAnswer={answer} />}
      />
      {inLibrary && section && !isSameSection(section, inLibrary.section) && (
        <LibraryDiffers
          text={`These values differ from “${inLibrary.name}” in the library.`}
          onTake={() => dispatch({type: 'takeDuct', duct: inLibrary})}
        />
      )}
      {!draft.duct && (
        <Button
          kind="quiet"
          label="Add duct to library"
          disabled={!section}
          onPress={() => onAddDuct(newDuctId(), section)}
        />
      )}
    </>
  );
}
