import type {ReactElement} from 'react';
import {StepTab, StepTabs} from '../../../components/form/StepTabs';
import {STEPS, type Step} from '../../../services/editor/draft';
import type {DraftStore} from '../../../services/editor/draftStore';
import {progressOf} from '../../../services/editor/steps';
import {useDraft} from './useDraft';

const LABELS: Record<Step, string> = {section: 'Section', traverse: 'Traverse', nozzle: 'Nozzle'};

type Props = {store: DraftStore; shown: Step; onShow: (step: Step) => void};

function EditorTab({store, step, shown, onShow}: Props & {step: Step}): ReactElement {
  const progress = useDraft(store, ({draft, state}) => progressOf(step, draft, state));
  return (
    <StepTab id={step} label={LABELS[step]} isShown={step === shown} {...{progress, onShow}} />
  );
}

export function EditorTabs(props: Props): ReactElement {
  return (
    <StepTabs>
      {STEPS.map(step => (
        <EditorTab key={step} step={step} {...props} />
      ))}
    </StepTabs>
  );
}
