import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FieldProblem} from '../../services/input/form';
import {Button} from '../base/Button';
import {Failure} from '../base/Notice';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {space, TARGET} from '../theme';

type Props = {
  /** What stands in the way of saving. */
  problem: FieldProblem | undefined;
  failure?: string;
  busy: boolean;
  /** The button's, where it is not "Save". */
  label?: string;
  onSave: () => void;
  onShowProblem: (field: string) => void;
  /** What to show beside Save, and where a tap on it leads. */
  children?: ReactNode;
  onPress?: () => void;
  /** Room to keep for the children, so that their arrival does not move the form. */
  minHeight?: number;
};

/** Save, and beside it the reason whenever it is disabled. A tap on the reason goes to its field. */
export function SaveBar({
  problem,
  failure,
  busy,
  label = 'Save',
  onSave,
  onShowProblem,
  children,
  onPress,
  minHeight,
}: Props): ReactElement {
  const save = (
    <Button
      kind="primary"
      label={label}
      grow={!problem && !children}
      disabled={busy || Boolean(problem)}
      onPress={onSave}
    />
  );
  return (
    <>
      <Failure text={failure} />
      <View style={[styles.bar, {minHeight}]}>
        {(problem || children) && (
          <Tappable
            role="button"
            testID="save-bar"
            aria-live="polite"
            onPress={problem ? () => onShowProblem(problem.field) : onPress}
            style={({pressed}) => [styles.state, pressed && styles.pressed]}
          >
            {children}
            {problem && (
              <Text face="smallStrong" tone={problem.unfinished ? 'muted' : 'fail'}>
                {problem.reason}
              </Text>
            )}
          </Tappable>
        )}
        {save}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  state: {flex: 1, minHeight: TARGET, justifyContent: 'center', gap: 2},
  pressed: {opacity: 0.65},
});
