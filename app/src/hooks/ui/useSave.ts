import {problemsOf} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import * as z from 'zod';
import {isRefusal} from '../../api/http/apiError';
import {useErrorWords} from '../words/useErrorWords';

interface SaveOptions<Schema extends z.ZodType, Result> {
  /** The server's own schema for the request, so both refuse the same values. */
  schema: Schema;
  send(values: z.output<Schema>): Promise<Result>;
  onSaved?(result: Result): unknown;
}

export interface Save<Input> {
  submit(values: Input): void;
  busy: boolean;
  /** The problem at a dotted path of the values, to show beside that field. */
  problemAt(path: string): string | undefined;
  /** What went wrong, unless it already shows beside one of these paths. */
  errorBeyond(...shownPaths: string[]): string | undefined;
  failure: unknown;
  reset(): void;
}

function problemsIn(failure: unknown): Record<string, string> {
  if (failure instanceof z.ZodError) return problemsOf(failure.issues);
  return isRefusal(failure) ? failure.fields : {};
}

/** Checks a form's values, sends them, and words whatever is wrong. The screen keeps what was typed. */
export function useSave<Schema extends z.ZodType, Result>({
  schema,
  send,
  onSaved,
}: SaveOptions<Schema, Result>): Save<z.input<Schema>> {
  const words = useErrorWords();
  // The second tap of a double tap comes before `isPending` has rendered.
  const underWay = useRef(false);
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: async (values: z.input<Schema>) => send(schema.parse(values)),
    onSuccess: result => onSaved?.(result),
    onSettled: () => void (underWay.current = false),
  });
  const problems = problemsIn(error);

  return {
    submit(values) {
      if (underWay.current) return;
      underWay.current = true;
      mutate(values);
    },
    busy: isPending,
    problemAt: path => words.problem(problems[path]),
    errorBeyond(...shownPaths) {
      if (!error || shownPaths.some(path => path in problems)) return undefined;
      return error instanceof z.ZodError
        ? words.refusal('invalid_values')
        : words.error(error);
    },
    failure: error,
    reset,
  };
}
