import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

/** Takes the rest of its row, and gives its size to the input that fills it. */
export function InputSlot({height, children}: {height: number; children: ReactNode}): ReactElement {
  return <View style={{flex: 1, height}}>{children}</View>;
}
