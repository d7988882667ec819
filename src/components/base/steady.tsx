import {memo, useState, type ReactElement} from 'react';
import isEqual from 'react-fast-compare';
import useLatestCallback from 'use-latest-callback';

type Handler = (...args: unknown[]) => unknown;
type Props = Record<string, unknown>;

function handlersThrough(
  call: (name: string, args: unknown[]) => unknown,
): (name: string) => Handler {
  const made: Record<string, Handler> = {};
  return name => (made[name] ??= (...args) => call(name, args));
}

/**
 * Like `memo`, but props are compared by content, since every keystroke derives new objects. A new
 * `on…` handler is no change either: the latest one is always called.
 */
export function steady<Component extends (props: never) => ReactElement | null>(
  component: Component,
): Component {
  const Memoised = memo(component as unknown as (props: Props) => ReactElement | null, isEqual);
  function Steady(props: Props): ReactElement {
    const call = useLatestCallback((name: string, args: unknown[]) =>
      (props[name] as Handler | undefined)?.(...args),
    );
    const [handlerFor] = useState(() => handlersThrough(call));
    const passed = {...props};
    for (const name in props) {
      if (typeof props[name] === 'function' && name.startsWith('on'))
        passed[name] = handlerFor(name);
    }
    return <Memoised {...passed} />;
  }
  return Steady as unknown as Component;
}
