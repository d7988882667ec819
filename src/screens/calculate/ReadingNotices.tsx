import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {movedUnderReadings, readingsLeftBehind} from '../../services/editor/readingNotices';
import type {DraftProps} from './useDraft';

/** Says when the grid, or the points' depths, have changed under readings. */
export function ReadingNotices({draft, state, dispatch}: DraftProps): ReactElement | null {
  const {grid} = state;
  const leftBehind = readingsLeftBehind(draft, state);
  if (leftBehind) return <Notice tone="caution" text={leftBehind} />;
  const moved = movedUnderReadings(draft, state);
  if (!moved || !grid) return null;
  return (
    <Notice tone="caution" text={moved}>
      <Button
        label="They hold for these points"
        onPress={() => dispatch({type: 'confirmReadings', grid})}
      />
    </Notice>
  );
}
