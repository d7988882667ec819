import {usePageController} from '../../../components/base/Page';
import type {PageController} from '../../../components/base/pageController';
import type {Step} from '../../../services/editor/draft';
import {stepOfField} from '../../../services/editor/steps';
import {CHECK_PART} from './CheckPanel';
import type {Dispatch} from './useDraft';

type Moves = {
  page: PageController;
  showStep: (step: Step) => void;
  showField: (field: string) => void;
  showCheck: () => void;
};

/** The ways to get about the editor. Each opens the step that it needs. */
export function useStepMoves(shown: Step, dispatch: Dispatch): Moves {
  const page = usePageController();
  const showStep = (step: Step): void => {
    page.reset();
    dispatch({type: 'set', values: {step}});
  };
  return {
    page,
    showStep,
    showField: field => {
      if (stepOfField(field) !== shown) showStep(stepOfField(field));
      page.focus(field);
    },
    showCheck: () => {
      if (shown !== 'section') showStep('section');
      page.scrollToPart(CHECK_PART);
    },
  };
}
