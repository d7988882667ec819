import type {ReactElement} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';

/** Draws about a screenful at first, so a list costs the same however long it is. */
export function List<T>(props: FlatListProps<T>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
