import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colours, space, TARGET} from '../theme';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

/** A line that opens on a tap. What is under it is not drawn until then. */
export function Disclosure({label, children}: {label: string; children: ReactNode}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        role="button"
        aria-label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({pressed}) => [styles.line, pressed && styles.pressed]}
      >
        <Text face="smallStrong" tone="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name={open ? 'collapse' : 'expand'} colour={colours.accent} size={18} />
      </Tappable>
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    marginVertical: -6,
  },
  label: {flexShrink: 1},
  pressed: {opacity: 0.65},
});
