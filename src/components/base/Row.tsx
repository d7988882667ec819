import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space, TARGET} from '../theme';
import {Tappable} from './Tappable';
import {Text} from './Text';

type Props = {
  title: string;
  detail?: string;
  onPress?: () => void;
  /** A separate button at the row's end. */
  trailing?: ReactNode;
  /** Separate controls under the row. */
  below?: ReactNode;
  children?: ReactNode;
};

/** One entry of a list. */
export function Row({title, detail, onPress, trailing, below, children}: Props): ReactElement {
  const content = (
    <>
      <Text face="strong">{title}</Text>
      {detail ? (
        <Text face="small" tone="muted">
          {detail}
        </Text>
      ) : null}
      {children}
    </>
  );
  return (
    <View testID="list-row" style={styles.entry}>
      <View style={styles.row}>
        {onPress ? (
          <Tappable
            role="button"
            onPress={onPress}
            style={({pressed}) => [styles.main, pressed && styles.pressed]}
          >
            {content}
          </Tappable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {below ? <View style={styles.below}>{below}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  below: {paddingHorizontal: space.l, paddingBottom: space.m, gap: space.s},
  entry: {
    backgroundColor: colours.surface,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  main: {
    flex: 1,
    minHeight: TARGET,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    gap: space.xs,
    justifyContent: 'center',
  },
  pressed: {backgroundColor: colours.accentTint},
  trailing: {justifyContent: 'center', paddingRight: space.s},
});
