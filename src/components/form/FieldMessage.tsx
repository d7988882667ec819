import type {ReactElement} from 'react';
import type {Problem} from '../../services/input/typedNumber';
import {Button, ButtonRow, type ButtonProps} from '../base/Button';
import {Text} from '../base/Text';

type Props = {
  problem: Problem;
  /** Otherwise it reads as a hint, for text that is still being typed. */
  isWrong: boolean;
  /** Names the field, where the message does not stand right under it. */
  label?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onChange: (text: string) => void;
};

/** What is wrong with a field's text, and the ways out. */
export function FieldMessage({problem, isWrong, label, action, onChange}: Props): ReactElement {
  const {message, choices} = problem;
  return (
    <>
      <Text face="small" tone={isWrong ? 'fail' : 'muted'} role={isWrong ? 'alert' : undefined}>
        {label ? `${label}: ${message}` : message}
      </Text>
      {(choices || action) && (
        <ButtonRow>
          {choices?.map(choice => (
            <Button
              key={choice.text}
              grow
              label={`Use ${choice.label}`}
              onPress={() => onChange(choice.text)}
            />
          ))}
          {action && <Button grow {...action} />}
        </ButtonRow>
      )}
    </>
  );
}
