import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colours, space, useLargeText} from '../theme';
import {cssPart} from './cssPart';
import {PageContext, PageController} from './pageController';

type FrameProps = {
  /** Stays in view above the content. */
  header?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  inTab?: boolean;
  children: ReactNode;
};

/** A screen whose content scrolls by itself, such as a list. */
export function Frame({header, footer, inTab, children}: FrameProps): ReactElement {
  const hasLargeText = useLargeText();
  const {bottom, left, right} = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const inset = inTab ? 0 : bottom;
  return (
    <View style={[styles.frame, {paddingBottom: inset, paddingLeft: left, paddingRight: right}]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {header}
        <View style={styles.content}>{children}</View>
        {footer ? (
          <View style={[styles.footer, hasLargeText && styles.tight]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function usePageController(): PageController {
  return useState(() => new PageController())[0];
}

/** A scrolling screen of panels. */
export function Page({
  controller,
  children,
  ...frame
}: FrameProps & {controller?: PageController}): ReactElement {
  const own = usePageController();
  const page = controller ?? own;
  const {setScroller, setContent} = page;
  return (
    <PageContext value={page}>
      <Frame {...frame}>
        <ScrollView
          {...cssPart('page')}
          ref={setScroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={50}
          onScroll={event => page.scrolledTo(event.nativeEvent.contentOffset.y)}
          onLayout={event => page.resized(event.nativeEvent.layout.height)}
        >
          <View ref={setContent} collapsable={false}>
            {children}
          </View>
        </ScrollView>
      </Frame>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colours.surface},
  fill: {flex: 1},
  content: {flex: 1, backgroundColor: colours.page},
  tight: {paddingHorizontal: space.s},
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    gap: space.s,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
});
