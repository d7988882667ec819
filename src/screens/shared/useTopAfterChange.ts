import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {usePageController} from '../../components/base/Page';
import type {PageController} from '../../components/base/pageController';

/** A record is edited from the foot of its page. Once it has changed, this brings its verdict into view. */
export function useTopAfterChange(changedAt: string): PageController {
  const page = usePageController();
  const isFocused = useIsFocused();
  const shownAt = useRef(changedAt);
  useEffect(() => {
    // A covered page cannot be scrolled in a browser.
    if (!isFocused || shownAt.current === changedAt) return;
    shownAt.current = changedAt;
    page.reset();
  }, [page, isFocused, changedAt]);
  return page;
}
