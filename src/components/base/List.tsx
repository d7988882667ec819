import {LegendList} from '@legendapp/list/react-native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {WhileFocused} from './WhileFocused';

type Props<T> = {
  data: readonly T[];
  renderItem: (row: {item: T}) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  /** Positions in `data` of the rows that stay in view at the top. */
  stickyHeaderIndices?: number[];
  /**
   * For rows that are too many to build afresh: one that leaves the screen is reused for another
   * item. Any state in the row goes with it, so leave this off for rows that keep state.
   */
  reusesRows?: boolean;
  /** Needed only for items without an `id`. */
  keyExtractor?: (item: T, position: number) => string;
};

const idOf = (item: unknown): string => (item as {id: string}).id;

/** How far past the screen's edges rows are drawn, in dp. */
const DRAWN_AHEAD = 700;
const LONG_LIST_ITEMS = 50;
const USUAL_ROW_HEIGHT = 72;

/** Draws only the rows near the screen, so a list costs the same however long it is. */
export function List<T extends object | string>({
  reusesRows = false,
  keyExtractor,
  ...props
}: Props<T>): ReactElement {
  const {data, renderItem} = props;
  // A search changes `data` at every key. Rows out of sight would be most of that work, so a list
  // that has been long draws ahead only once it is scrolled.
  const [hasBeenLong, setHasBeenLong] = useState(false);
  const [scrolledData, setScrolledData] = useState<readonly T[]>();
  if (data.length > LONG_LIST_ITEMS && !hasBeenLong) setHasBeenLong(true);
  const drawsAhead = !hasBeenLong || scrolledData === data;
  // Behind another screen a browser measures every row as 0, and the list would draw all of them to fill itself.
  return (
    <WhileFocused>
      <LegendList
        {...props}
        keyExtractor={keyExtractor ?? idOf}
        extraData={renderItem}
        recycleItems={reusesRows}
        drawDistance={drawsAhead ? DRAWN_AHEAD : 0}
        onScroll={() => setScrolledData(data)}
        estimatedItemSize={USUAL_ROW_HEIGHT}
        showImmediately
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </WhileFocused>
  );
}

const styles = StyleSheet.create({list: {flex: 1}, content: {flexGrow: 1}});
