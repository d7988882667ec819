import {useState, type ReactElement, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {colours} from '../theme';

const LEAST_SWIPE_DP = 80;
const CLICK_AFTER_RELEASE_MS = 100;

/** A row that slides left, and calls `onSwipe` when it is let go far enough. */
export function Swipe({
  onSwipe,
  children,
}: {
  onSwipe: () => void;
  children: (sliding: boolean) => ReactNode;
}): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  // In a browser the release is also a click, which the row must ignore.
  const [sliding, setSliding] = useState(false);
  const pan = usePanGesture({
    activeOffsetX: -12,
    failOffsetY: [-12, 12],
    onActivate: () => setSliding(true),
    onUpdate: event => shift.setValue(Math.min(0, event.translationX)),
    onDeactivate: event => {
      shift.setValue(0);
      setTimeout(() => setSliding(false), CLICK_AFTER_RELEASE_MS);
      if (event.translationX < -LEAST_SWIPE_DP) onSwipe();
    },
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.behind}>
        <Animated.View style={{transform: [{translateX: shift}]}}>
          {children(sliding)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({behind: {backgroundColor: colours.fail}});
