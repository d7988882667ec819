import {useState, type ReactElement, type ReactNode} from 'react';
import {Link} from './Link';

/** A line that opens on a tap. What is under it is not drawn until then. */
export function Disclosure({label, children}: {label: string; children: ReactNode}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Link
        label={label}
        icon={open ? 'collapse' : 'expand'}
        isExpanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
