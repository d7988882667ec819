import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

/** Draws its child only while its screen is the one in front, and meanwhile leaves it as it was. */
export function WhileFocused({children}: {children: ReactElement}): ReactElement | undefined {
  const isFocused = useIsFocused();
  const [lastShown, setLastShown] = useState<ReactElement>();
  if (isFocused && lastShown !== children) setLastShown(children);
  return isFocused ? children : lastShown;
}
