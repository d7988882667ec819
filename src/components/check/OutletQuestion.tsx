import type {ReactElement} from 'react';
import {OUTLET_QUESTION} from '../../services/en15259';
import {Button, ButtonRow} from '../base/Button';
import {Notice} from '../base/Notice';

type Props = {reason: string; onAnswer: (endsAtOutlet: boolean) => void};

export function OutletQuestion({reason, onAnswer}: Props): ReactElement {
  return (
    <Notice tone="caution" icon="question" title={OUTLET_QUESTION} text={reason}>
      <ButtonRow>
        <Button grow label="Yes" onPress={() => onAnswer(true)} />
        <Button grow label="No" onPress={() => onAnswer(false)} />
      </ButtonRow>
    </Notice>
  );
}
