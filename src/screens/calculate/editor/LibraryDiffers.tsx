import type {ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';

/** A calculation keeps its own copy of a library item, so the two can drift apart. */
export function LibraryDiffers({text, onTake}: {text: string; onTake: () => void}): ReactElement {
  return (
    <Notice tone="caution" text={text}>
      <Button label="Use the library’s values" onPress={onTake} />
    </Notice>
  );
}
