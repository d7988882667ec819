import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StepProgress} from '../../services/editor/steps';
import {Icon, type IconName} from '../base/Icon';
import {Tappable} from '../base/Tappable';
import {Text} from '../base/Text';
import {colours, space, TARGET, useLargeText, type Tone} from '../theme';

const LOOKS: Record<StepProgress, {words: string; icon: IconName; tone: Tone}> = {
  incomplete: {words: 'not complete', icon: 'incomplete', tone: 'muted'},
  complete: {words: 'complete', icon: 'pass', tone: 'pass'},
  invalid: {words: 'has a problem', icon: 'warning', tone: 'fail'},
  failing: {words: 'fails a rule', icon: 'fail', tone: 'fail'},
};

type Props<Id> = {
  id: Id;
  label: string;
  progress: StepProgress;
  isShown: boolean;
  onShow: (id: Id) => void;
};

export function StepTab<Id>({id, label, progress, isShown, onShow}: Props<Id>): ReactElement {
  const hasLargeText = useLargeText();
  const {words, icon, tone} = LOOKS[progress];
  return (
    <Tappable
      role="tab"
      aria-label={`${label}, ${words}`}
      aria-selected={isShown}
      onPress={() => onShow(id)}
      style={({pressed}) => [
        styles.tab,
        !hasLargeText && styles.inLine,
        isShown && styles.shown,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} colour={colours[tone]} size={18} />
      <Text face="smallStrong" tone={isShown ? 'accent' : 'muted'}>
        {label}
      </Text>
    </Tappable>
  );
}

export function StepTabs({children}: {children: ReactElement[]}): ReactElement {
  return (
    <View role="tablist" aria-label="Steps" style={styles.tabs}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colours.rule},
  tab: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  inLine: {flexDirection: 'row', flexBasis: 0, gap: 6},
  shown: {borderColor: colours.accent, backgroundColor: colours.accentTint},
  pressed: {opacity: 0.65},
});
