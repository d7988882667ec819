import type {BottomTabBarButtonProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Tappable} from '../components/base/Tappable';

/** Replaces the tab bar's own button, which would take the second tap of a double tap. */
export function TabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Tappable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer={props.accessibilityShowsLargeContentViewer}
      // The tab bar's handler reads no event, and its style is not animated.
      onPress={props.onPress as () => void}
      style={({pressed}) => [props.style as StyleProp<ViewStyle>, pressed && styles.pressed]}
    >
      {props.children}
    </Tappable>
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
