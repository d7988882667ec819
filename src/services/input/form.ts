import {z} from 'zod';
import {QUANTITIES, type QuantityId} from './quantities';
import {readDay} from './typedDay';
import {readNumber, textOf, type Problem} from './typedNumber';

export const MOST_NAME_CHARACTERS = 120;

/** A name, label or serial number as it is stored. */
export const nameSchema = z.string().min(1).max(MOST_NAME_CHARACTERS);

export type FieldProblem = Problem & {
  field: string;
  /** The same in words that stand alone, for beside a disabled Save. */
  reason: string;
  /** Nothing is typed in a field that is required. */
  isBlank?: boolean;
};

export type Problems = ReadonlyMap<string, FieldProblem>;

/** A form's value, which is there only when there are no problems. */
export type FormResult<T> = {value?: T; problems: Problems};

/** Reads a form's texts and gathers what is wrong with them, in the order they are read. */
export class FormReader {
  readonly problems = new Map<string, FieldProblem>();

  refuse(field: string, label: string, problem: Problem): undefined {
    this.problems.set(field, {...problem, field, reason: `Check “${label}”`});
    return undefined;
  }

  private missing(field: string, label: string): undefined {
    const reason = `Enter the ${label.charAt(0).toLowerCase()}${label.slice(1)}`;
    this.problems.set(field, {
      field,
      reason,
      message: `${reason}.`,
      unfinished: true,
      isBlank: true,
    });
    return undefined;
  }

  optional(
    id: QuantityId,
    text: string,
    field: string = id,
    label = QUANTITIES[id].label,
  ): number | undefined {
    const {value, problem} = readNumber(text, QUANTITIES[id]);
    return problem ? this.refuse(field, label, problem) : value;
  }

  required(id: QuantityId, text: string): number | undefined {
    const value = this.optional(id, text);
    return value !== undefined || this.problems.has(id)
      ? value
      : this.missing(id, QUANTITIES[id].label);
  }

  optionalText(
    field: string,
    label: string,
    text: string,
    most = MOST_NAME_CHARACTERS,
  ): string | undefined {
    const trimmed = text.trim();
    if (trimmed.length <= most) return trimmed || undefined;
    const message = `At most ${most} characters; this has ${trimmed.length}.`;
    return this.refuse(field, label, {message});
  }

  optionalDay(field: string, label: string, text: string): string | undefined {
    const {day, problem} = readDay(text);
    return problem ? this.refuse(field, label, problem) : day;
  }

  requiredText(field: string, label: string, text: string): string | undefined {
    return text.trim() ? this.optionalText(field, label, text) : this.missing(field, label);
  }

  result<T>(value: T | undefined): FormResult<T> {
    return {value: this.problems.size === 0 ? value : undefined, problems: this.problems};
  }
}

/** A form's stored texts. A field that the stored form does not have yet starts blank. */
export function textsSchema<const K extends string>(
  fields: readonly K[],
): z.ZodObject<Record<K, z.ZodDefault<z.ZodString>>> {
  const shape = Object.fromEntries(fields.map(field => [field, z.string().default('')]));
  return z.object(shape as Record<K, z.ZodDefault<z.ZodString>>);
}

/** The texts that fields show for stored numbers. */
export function textsOf<K extends QuantityId>(
  ids: readonly K[],
  values: Partial<Record<K, number>>,
): Record<K, string> {
  return Object.fromEntries(ids.map(id => [id, textOf(values[id], QUANTITIES[id])])) as Record<
    K,
    string
  >;
}
