import {
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
  type ViewInstance,
} from 'react-native';
import type {Problem} from '../../services/input/typedNumber';
import type {ButtonProps} from '../base/Button';
import {PageContext} from '../base/pageController';
import {Text} from '../base/Text';
import {colours, faces, RADIUS, space, TARGET, useLargeText, useTextScale} from '../theme';
import {FieldMessage} from './FieldMessage';
import {InputSlot} from './InputSlot';
import {keepLineBreaks} from './keepLineBreaks';

export type FieldProps<Id extends string> = {
  field: Id;
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Takes what is typed, so that `onChange` gets only the answers to a problem. */
  onType?: (text: string) => void;
  /** In a browser, it sees a paste whole before the input does, and says whether it took it. */
  takesPaste?: (text: string) => boolean;
  problem?: Problem;
  /** One more way out of the problem, as a button under its message. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  hint?: string;
  /** The field that the Next key moves to. */
  next?: string;
  /** What the Done key does in a field without a next one. */
  onDone?: () => void;
  /** Makes it a short figure beside its label, even when empty. Without it, a full line of text. */
  unit?: string;
  /** Stands in the box in place of a hidden unit. */
  unitSwitch?: ReactNode;
  /** Leaves the unit out of the box, for text that states one itself. */
  hideUnit?: boolean;
  /** What the text was read as. It goes under the box. */
  echo?: string;
  /** A control beside the box. */
  aside?: ReactNode;
  /** The box alone, for a table whose heading gives the label and the unit. */
  isCell?: boolean;
} & Pick<
  TextInputProps,
  | 'keyboardType'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'placeholder'
  | 'secureTextEntry'
  | 'multiline'
  | 'selectTextOnFocus'
  | 'readOnly'
>;

/** A labelled input with its message. It shows no problem until it has been typed in. */
export function Field<Id extends string>(props: FieldProps<Id>): ReactElement {
  const {
    field,
    label,
    value,
    onChange,
    onType = onChange,
    takesPaste,
    problem,
    action,
    hint,
    next,
    onDone,
    unit,
    unitSwitch,
    hideUnit,
    echo,
    aside,
    isCell,
    ...input
  } = props;
  const isFigure = unit !== undefined;
  const page = useContext(PageContext);
  const whole = useRef<ViewInstance>(null);
  const [focused, setFocused] = useState(false);
  const [touched, setTouched] = useState(false);
  const textInput = useRef<TextInputInstance>(null);
  const offer = useEffectEvent((text: string) => takesPaste?.(text) ?? false);
  useLayoutEffect(() => {
    if (textInput.current && isFigure)
      return keepLineBreaks(textInput.current, text => offer(text));
  }, [isFigure]);
  // Not in the input's ref, where an awaited focus would arrive before `whole` is set.
  useLayoutEffect(() => {
    page?.register(field, textInput.current);
    return () => page?.register(field, null);
  }, [page, field]);

  const shown = touched || value !== '' ? problem : undefined;
  const isWrong = shown !== undefined && !(shown.unfinished && focused);
  const hasLargeText = useLargeText();
  const height = Math.max(TARGET, (input.multiline ? 4 : 1) * LINE * useTextScale());
  const beside = isFigure && !hasLargeText && !isCell;
  const box = (
    <View
      ref={isCell ? whole : undefined}
      style={[
        styles.box,
        beside && (hideUnit ? styles.roomForUnit : styles.short),
        aside !== undefined && styles.roomForAside,
        input.readOnly && styles.readOnly,
        focused && styles.focused,
        isWrong && styles.wrong,
      ]}
    >
      <InputSlot height={height}>
        <TextInput
          {...input}
          ref={textInput}
          aria-label={unit ? `${label}, ${unit}` : label}
          aria-invalid={isWrong}
          accessibilityHint={shown?.message ?? echo ?? hint}
          value={value}
          autoCorrect={false}
          autoComplete="off"
          placeholderTextColor={colours.muted}
          returnKeyType={next ? 'next' : 'done'}
          submitBehavior={next ? 'submit' : 'blurAndSubmit'}
          style={[
            styles.input,
            isFigure && styles.figure,
            value === '' && styles.blank,
            input.multiline && styles.lines,
          ]}
          onChangeText={text => {
            setTouched(true);
            onType(text);
          }}
          onSubmitEditing={() => (next ? page?.focus(next) : onDone?.())}
          onFocus={() => {
            setFocused(true);
            page?.keepInView(whole.current);
          }}
          onBlur={() => {
            setFocused(false);
            page?.keepInView(null);
          }}
        />
      </InputSlot>
      {unit && !hideUnit && !isCell ? (
        <Text face="small" tone="muted" style={styles.unit} aria-hidden>
          {unit}
        </Text>
      ) : null}
      {unitSwitch}
    </View>
  );
  const echoLine =
    echo && !shown ? (
      <Text face="smallStrong" tone="muted" style={styles.echo}>
        {echo}
      </Text>
    ) : null;
  // A table has many cells, and each view around one costs at every keystroke.
  if (isCell)
    return (
      <>
        {box}
        {echoLine}
      </>
    );
  return (
    <View ref={whole} collapsable={false} style={styles.field}>
      <View style={beside ? styles.beside : aside ? styles.withAside : styles.field}>
        <View style={beside ? styles.words : aside ? styles.wholeLine : undefined}>
          <Text>{label}</Text>
          {hint ? (
            <Text face="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {box}
        {aside}
      </View>
      {echoLine}
      {shown && <FieldMessage problem={shown} {...{isWrong, action, onChange}} />}
    </View>
  );
}

const LINE = 26;

// A line height would push the text off centre in an iOS input.
const {lineHeight: _bodyLine, ...bodyFace} = faces.body;
const {lineHeight: _figureLine, ...figureFace} = faces.figure;

const styles = StyleSheet.create({
  field: {gap: space.xs},
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
  withAside: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, columnGap: space.s},
  wholeLine: {width: '100%'},
  roomForAside: {flexGrow: 1, flexBasis: 220},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
  },
  short: {width: 140},
  // Enough for “-126.6 mmH2O”, whose minus must not be cut off.
  roomForUnit: {width: 172},
  readOnly: {borderColor: colours.rule, backgroundColor: colours.page},
  focused: {borderColor: colours.accent, backgroundColor: colours.accentTint},
  wrong: {borderColor: colours.fail},
  lines: {paddingVertical: space.s, textAlignVertical: 'top'},
  input: {
    ...bodyFace,
    // With its place and size fixed by the slot, typing in it does not lay the page out again.
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 0,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: {...figureFace, textAlign: 'right'},
  // A placeholder in a figure's bold face would pass for a reading.
  blank: bodyFace,
  echo: {textAlign: 'right'},
  unit: {paddingRight: space.s},
});
