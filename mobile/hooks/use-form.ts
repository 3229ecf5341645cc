import { useState } from 'react';
import type { z } from 'zod';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values, Result = unknown> {
  values: Values;
  /** What the values mean, once they are all valid. */
  result: Result | undefined;
  edited: boolean;
  /** Errors show only after the first try to submit, and then clear as they are fixed. */
  hasErrors: boolean;
  errorAt(...path: (string | number)[]): string | undefined;
  change(values: Partial<Values>): void;
  field<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]>;
  submit(onValid: (result: Result) => void): void;
}

export function useForm<Values extends object, Result>(
  schema: z.ZodType<Result, Values>,
  start: () => Values,
): Form<Values, Result> {
  const [initial] = useState(start);
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const parsed = schema.safeParse(values);
  const issues = tried ? (parsed.error?.issues ?? []) : [];

  const change = (changes: Partial<Values>): void => setValues((old) => ({ ...old, ...changes }));
  const errorAt = (...path: (string | number)[]): string | undefined =>
    issues.find((issue) => issue.path.join() === path.join())?.message;

  return {
    values,
    result: parsed.data,
    edited: JSON.stringify(values) !== JSON.stringify(initial),
    hasErrors: issues.length > 0,
    errorAt,
    change,
    field: (name) => ({
      value: values[name],
      onChange: (value) => setValues((old) => ({ ...old, [name]: value })),
      error: errorAt(name),
    }),
    submit(onValid) {
      setTried(true);
      if (parsed.success) onValid(parsed.data);
    },
  };
}
