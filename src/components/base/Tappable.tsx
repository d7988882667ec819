import {useId, useRef, type ReactElement} from 'react';
// eslint-disable-next-line no-restricted-imports
import {Pressable, type GestureResponderEvent, type PressableProps} from 'react-native';
import {doubleTapGuard, type Touch} from './doubleTap';
import {touchOf} from './touchOf';

type Props = Omit<PressableProps, 'onPress' | 'onPressIn' | 'onAccessibilityTap'> & {
  /** There is no touch when a keyboard or a screen reader pressed. */
  onPress?: (touch?: Touch) => void;
  /** A quick second tap counts too, while the label stays the same. For steps such as Next. */
  repeats?: boolean;
};

/** Every control's press handling. It drops the second tap of a double tap, wherever that lands. */
export function Tappable({onPress, repeats, ...props}: Props): ReactElement {
  const id = useId();
  const down = useRef<Touch>(undefined);
  const press = (event: GestureResponderEvent): void => {
    const touch = touchOf(event);
    const repeatKey = repeats ? `${id} ${props['aria-label']}` : undefined;
    const tap = touch && {...touch, repeatKey, downAtMs: (down.current ?? touch).atMs};
    down.current = undefined;
    if (!tap || doubleTapGuard.admits(tap)) onPress?.(touch);
  };
  return (
    <Pressable
      {...props}
      onPressIn={event => (down.current = touchOf(event))}
      onPress={press}
      // Without this, VoiceOver presses by imitating a finger.
      onAccessibilityTap={() => props.disabled || onPress?.()}
    />
  );
}
