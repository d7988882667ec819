import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colours, RADIUS, space} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Failure} from './Notice';
import {Heading, Text} from './Text';
import {useMayShowModal} from './useMayShowModal';

type Props = {
  title: string;
  text?: string;
  failure?: string;
  actions: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  text,
  failure,
  actions,
  closeLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!useMayShowModal()) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingLeft: insets.left, paddingRight: insets.right}]}
      >
        <View
          style={[
            styles.sheet,
            {marginTop: insets.top + space.l, marginBottom: insets.bottom + space.l},
          ]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Heading>{title}</Heading>
            {text ? <Text>{text}</Text> : null}
            {children}
            <Failure text={failure} />
            <View style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} {...action} />
              ))}
              <Button kind="quiet" label={closeLabel} onPress={onClose} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colours.scrim, alignItems: 'center', justifyContent: 'center'},
  sheet: {
    width: '91%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: 2 * RADIUS,
    backgroundColor: colours.surface,
  },
  content: {padding: space.l, gap: space.m},
  actions: {gap: space.s, marginTop: space.xs},
});
