import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Row} from '../../components/base/Row';
import {Swipe} from '../../components/base/Swipe';

type Props = {name: string; detail?: string; onOpen: () => void; onDelete: () => void};

export function LibraryRow({name, detail, onOpen, onDelete}: Props): ReactElement {
  return (
    <Swipe onSwipe={onDelete}>
      {sliding => (
        <Row
          title={name}
          detail={detail}
          onPress={() => !sliding && onOpen()}
          trailing={
            <Button
              kind="quiet"
              icon="delete"
              iconOnly
              label={`Delete ${name}`}
              onPress={onDelete}
            />
          }
        />
      )}
    </Swipe>
  );
}
