import type {ReactElement} from 'react';
import {dayInWords, readDay} from '../../services/input/typedDay';
import {longDate} from '../../services/text/dates';
import {Button} from '../base/Button';
import {Field, type FieldProps} from './Field';

type Props = Omit<FieldProps<string>, 'echo' | 'aside'>;

/** A date, typed or set to today, and echoed in words. */
export function DayField(field: Props): ReactElement {
  const {value, onChange} = field;
  const {day} = readDay(value);
  const words = day && dayInWords(day);
  return (
    <Field
      {...field}
      echo={words && words !== value.trim() ? `= ${words}` : undefined}
      aside={<Button label="Today" onPress={() => onChange(longDate(new Date()))} />}
    />
  );
}
