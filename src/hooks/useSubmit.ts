import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { refusalIn } from '../services/api/ApiError';
import { useAction } from './useAction';

/** Sends a valid form. A refusal that names the form's fields is shown beside them. */
export function useSubmit<Typed extends FieldValues, Valid, Inputs extends unknown[] = []>(
  form: UseFormReturn<Typed, unknown, Valid>,
  send: (values: Valid, ...inputs: Inputs) => unknown,
) {
  async function sendOrMarkFields(values: Valid, inputs: Inputs) {
    try {
      await send(values, ...inputs);
    } catch (error) {
      const problems = Object.entries(refusalIn(error)?.fields ?? {}) as [Path<Typed>, string][];
      const ownProblems = problems.filter(([name]) => form.getValues(name) !== undefined);
      if (ownProblems.length === 0) {
        throw error;
      }
      ownProblems.forEach(([name, message]) => form.setError(name, { message }));
    }
  }

  return useAction((...inputs: Inputs) =>
    form.handleSubmit(values => sendOrMarkFields(values, inputs))(),
  );
}
