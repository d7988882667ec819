import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {colours, space, TARGET} from '../theme';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Heading, Text} from './Text';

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

type FoldingProps = {
  title: string;
  hint: string;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
};

function Fold({title, hint, open, onToggle}: Omit<FoldingProps, 'children'>): ReactElement {
  return (
    <Tappable
      role="button"
      aria-expanded={open}
      onPress={onToggle}
      style={({pressed}) => [styles.fold, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text face="heading">{title}</Text>
        <Text face="small" tone="muted">
          {hint}
        </Text>
      </View>
      <Icon name={open ? 'collapse' : 'expand'} colour={colours.accent} />
    </Tappable>
  );
}

export function FoldingPanel({children, ...fold}: FoldingProps): ReactElement {
  return (
    <Panel>
      <Fold {...fold} />
      {fold.open && children}
    </Panel>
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
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    marginVertical: -space.xs,
  },
  words: {flex: 1},
  pressed: {opacity: 0.65},
});
