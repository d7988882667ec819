import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {browserTextScale} from './browserTextScale';

const LARGE_ABOVE = 1.3;

const TextScaleContext = createContext(browserTextScale);

/** The user can change the text size while the app runs, so no constant may depend on it. */
export function TextSizeProvider({children}: {children: ReactNode}): ReactElement {
  const {fontScale} = useWindowDimensions();
  return <TextScaleContext value={fontScale * browserTextScale}>{children}</TextScaleContext>;
}

/** How much the user has enlarged text. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Whether things that sit side by side are stacked instead. */
export function useLargeText(): boolean {
  return useTextScale() > LARGE_ABOVE;
}
