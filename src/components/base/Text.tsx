import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {faces, inks, type Face, type Tone} from '../theme';

type Props = TextProps & {face?: Face; tone?: Tone | 'inverse'};

export function Text({face = 'body', tone = 'text', style, ...props}: Props): ReactElement {
  return <NativeText {...props} style={[faceStyles[face], toneStyles[tone], style]} />;
}

export function Heading({
  children,
  face = 'heading',
}: {
  children: string;
  face?: Face;
}): ReactElement {
  return (
    <Text face={face} role="heading" {...{'aria-level': 2}}>
      {children}
    </Text>
  );
}

const faceStyles = StyleSheet.create(faces);
const toneStyles = StyleSheet.create({
  text: {color: inks.text},
  muted: {color: inks.muted},
  accent: {color: inks.accent},
  pass: {color: inks.pass},
  fail: {color: inks.fail},
  caution: {color: inks.caution},
  inverse: {color: 'white'},
});
