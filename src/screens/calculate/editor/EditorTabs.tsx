import type {ReactElement} from 'react';
import {StepTab, StepTabs} from '../../../components/form/StepTabs';
import {STEPS, type Step} from '../../../services/editor/draft';
import {progressOf} from '../../../services/editor/steps';
import type {DraftProps} from './useDraft';

const LABELS: Record<Step, string> = {section: 'Section', traverse: 'Traverse', nozzle: 'Nozzle'};

type Props = Omit<DraftProps, 'dispatch'> & {onShow: (step: Step) => void};

export function EditorTabs({draft, state, onShow}: Props): ReactElement {
  return (
    <StepTabs>
      {STEPS.map(step => (
        <StepTab
          key={step}
          id={step}
          label={LABELS[step]}
          progress={progressOf(step, draft, state)}
          isShown={step === draft.step}
          onShow={onShow}
        />
      ))}
    </StepTabs>
  );
}
