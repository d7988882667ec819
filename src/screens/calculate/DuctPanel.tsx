import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Panel} from '../../components/base/Panel';
import {OutletQuestion} from '../../components/check/OutletQuestion';
import {SectionFields} from '../../components/form/SectionFields';
import {OUTLET_QUESTION_REASON, verdictAwaitsRunEnd} from '../../services/en15259';
import {isSameSection} from '../../services/records/duct';
import {settled, withAnswer, withLibraryDuct, withSection} from '../../services/records/edits';
import type {Section} from '../../services/sampling';
import {useServices} from '../shared/services';
import {useRecord} from '../shared/useRecord';
import {DuctPicker} from './DuctPicker';
import {LibraryDiffers} from './LibraryDiffers';
import type {DraftProps} from './useDraft';
import {useNewItem} from './useNewItem';

type Props = DraftProps & {autoFocus: boolean; onAddDuct: (id: string, section?: Section) => void};

export function DuctPanel({
  draft,
  state: {section, assessment, problems},
  edit,
  autoFocus,
  onAddDuct,
}: Props): ReactElement {
  const {ducts} = useServices().database;
  const inLibrary = useRecord(ducts, draft.duct?.libraryId);
  const newDuctId = useNewItem(ducts, ({id, name}) =>
    edit(old => ({...old, duct: {libraryId: id, name}})),
  );
  const asksHere =
    assessment && !assessment.verdict.advice && verdictAwaitsRunEnd(assessment.section);
  return (
    <Panel title="Duct">
      <DuctPicker draft={draft} edit={edit} />
      <SectionFields
        form={draft.section}
        problems={problems}
        onEdit={change => edit(old => withSection(old, change(old.section)))}
        onBlur={() => edit(settled)}
        autoFocus={autoFocus}
        question={
          asksHere && (
            <OutletQuestion
              reason={OUTLET_QUESTION_REASON}
              onAnswer={answer => edit(old => withAnswer(old, answer))}
            />
          )
        }
      />
      {inLibrary && section && !isSameSection(section, inLibrary.section) && (
        <LibraryDiffers
          text={`These values differ from “${inLibrary.name}” in the library.`}
          onTake={() => edit(old => withLibraryDuct(old, inLibrary))}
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
    </Panel>
  );
}
