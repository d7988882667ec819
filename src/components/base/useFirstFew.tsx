import {useState, type ReactElement} from 'react';
import {Button} from './Button';

/** Only dense rectangular grids have more points or changes than this. */
const FIRST_SHOWN = 50;

/** The items to draw, and the button that brings in the rest if there are more. */
export function useFirstFew<T>(
  items: readonly T[],
  noun: string,
  first = FIRST_SHOWN,
): {shown: readonly T[]; more?: ReactElement} {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || items.length <= first) return {shown: items};
  return {
    shown: items.slice(0, first),
    more: (
      <Button
        kind="quiet"
        label={`Show all ${items.length} ${noun}`}
        onPress={() => setShowsAll(true)}
      />
    ),
  };
}
