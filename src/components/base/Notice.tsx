import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, RADIUS, space, tints, useLargeText} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const ICONS = {accent: 'info', pass: 'pass', caution: 'warning', fail: 'fail'} as const;

type Props = {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
};

export function Notice({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  text,
  children,
}: Props): ReactElement {
  const hasLargeText = useLargeText();
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: tints[tone]}]}
    >
      <View style={styles.message}>
        {!hasLargeText && <Icon name={icon} colour={colours[tone]} size={20} />}
        <View style={styles.words}>
          {title ? <Text face="strong">{title}</Text> : null}
          {text ? <Text face="small">{text}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows a failure, if there is one. */
export function Failure({text}: {text: string | undefined}): ReactElement | null {
  return text ? <Notice tone="fail" text={text} /> : null;
}

const styles = StyleSheet.create({
  notice: {padding: space.m, borderRadius: RADIUS, gap: space.s},
  message: {flexDirection: 'row', gap: space.s},
  words: {flex: 1, gap: 2},
});
