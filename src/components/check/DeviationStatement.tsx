import type {ReactElement, ReactNode} from 'react';
import {Box} from '../base/Box';
import {Button} from '../base/Button';
import {Text} from '../base/Text';

type Props = {
  statement: string;
  onShare: (statement: string) => void;
  /** The field for the technician's own sentences. */
  children?: ReactNode;
};

export function DeviationStatement({statement, onShare, children}: Props): ReactElement {
  return (
    <Box title="Deviation statement">
      <Text face="small" selectable testID="statement">
        {statement}
      </Text>
      {children}
      <Button icon="share" label="Share deviation statement" onPress={() => onShare(statement)} />
    </Box>
  );
}
