import type {ReactElement, ReactNode} from 'react';

/**
 * At each keystroke, Chromium's autofill examines every input of the same form, and inputs without
 * a form count as one form. So each input gets its own, which `dialog` keeps from being sent.
 */
export function InputSlot({height, children}: {height: number; children: ReactNode}): ReactElement {
  return (
    <form method="dialog" style={{flex: 1, height, position: 'relative'}}>
      {children}
    </form>
  );
}
