import {useContext, useRef, type ReactElement} from 'react';
import type {ViewInstance} from 'react-native';
import {Link} from '../../../components/base/Link';
import {PageContext} from '../../../components/base/pageController';
import {Panel} from '../../../components/base/Panel';
import {Field} from '../../../components/form/Field';
import type {Section} from '../../../services/sampling';
import {CheckPanel} from './CheckPanel';
import {DetailsPanel} from './DetailsPanel';
import {DuctFields} from './DuctFields';
import {PointsPanel} from './PointsPanel';
import type {DraftProps} from './useDraft';

type Props = DraftProps & {autoFocus: boolean; onAddDuct: (id: string, section?: Section) => void};

export function SectionStep({draft, state, dispatch, autoFocus, onAddDuct}: Props): ReactElement {
  const page = useContext(PageContext);
  const details = useRef<ViewInstance>(null);
  const editing = {draft, state, dispatch};
  return (
    <>
      <Panel>
        <Field
          field="name"
          label="Name"
          value={draft.name}
          selectTextOnFocus={draft.givenName === undefined}
          problem={state.problems.get('name')}
          onChange={name => dispatch({type: 'typeName', name})}
        />
        <Link label="Job details" icon="down" onPress={() => page?.scrollTo(details.current)} />
        <DuctFields {...editing} autoFocus={autoFocus} onAddDuct={onAddDuct} />
      </Panel>
      <PointsPanel {...editing} />
      <CheckPanel {...editing} />
      <DetailsPanel
        ref={details}
        form={draft.details}
        problems={state.problems}
        dispatch={dispatch}
      />
    </>
  );
}
