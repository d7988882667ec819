import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {colours, space} from '../theme';
import {Heading} from './Text';

type Props = {title?: string; ref?: Ref<ViewInstance>; testID?: string; children?: ReactNode};

/** One full-width band of a screen. */
export function Panel({title, ref, testID, children}: Props): ReactElement {
  return (
    <View ref={ref} testID={testID} style={styles.panel}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colours.surface,
    padding: space.l,
    gap: space.m,
    marginBottom: space.s,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
});
