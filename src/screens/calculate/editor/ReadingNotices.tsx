import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {movedUnderReadings, readingsLeftBehind} from '../../../services/editor/readingNotices';
import type {Dispatch, DraftProps} from './useDraft';

type Props = {leftBehind?: string; moved?: string; dispatch: Dispatch};

function ChangeNotice({leftBehind, moved, dispatch}: Props): ReactElement | null {
  if (leftBehind) return <Notice tone="caution" text={leftBehind} />;
  if (!moved) return null;
  return (
    <Notice tone="caution" text={moved}>
      <Button
        label="They hold for these points"
        onPress={() => dispatch({type: 'confirmReadings'})}
      />
    </Notice>
  );
}

/** Says when the grid, or the points' depths, have changed under readings. */
export function ReadingNotices({draft, state, dispatch}: DraftProps): ReactElement {
  return (
    <ChangeNotice
      leftBehind={readingsLeftBehind(draft, state)}
      moved={movedUnderReadings(draft, state)}
      dispatch={dispatch}
    />
  );
}

/** The same above the readings. It stays at the first new reading, or that field would jump. */
export function ReadingNoticesPanel({draft, state, dispatch}: DraftProps): ReactElement | null {
  const [leftBehind] = useState(readingsLeftBehind(draft, state));
  const moved = movedUnderReadings(draft, state);
  if (!leftBehind && !moved) return null;
  return (
    <Panel>
      <ChangeNotice {...{leftBehind, moved, dispatch}} />
    </Panel>
  );
}
