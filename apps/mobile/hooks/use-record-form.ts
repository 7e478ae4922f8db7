import { check } from '@factory-ops/domain/common/issues';
import type { Problem } from '@factory-ops/domain/common/problems';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  set,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';

import type { RecordForm } from '@/components/form/form-context';
import { isUnreadNumber } from '@/components/form/number-value';
import { type Failure, outcomeIsUnknown, toFailure } from '@/lib/failure';
import { newId } from '@/lib/new-id';
import { describeProblem } from '@/locales/i18n';

export interface RecordFormOptions<Values extends FieldValues, Body, Result> {
  /** The schema that the server checks the body with. It is given the write's `id`. */
  schema: z.ZodType<Body>;
  defaultValues: Values;
  /** Turns the form's values into the body, where they differ. Keep paths the same, so that errors find their fields. */
  prepare?: (values: Values) => object;
  /** Rejects with a Failure or a Refusal. */
  send: (body: Body, writeId: string) => Promise<Result>;
  onSaved?: (result: Result, body: Body) => void;
}

function toFieldErrors<Values extends FieldValues>(
  problems: Record<string, Problem>,
  values: Values,
): FieldErrors<Values> {
  const errors = {};
  for (const [path, problem] of Object.entries(problems)) {
    const value: unknown = get(values, path);
    set(errors, path || 'form', {
      type: 'check',
      message: describeProblem(isUnreadNumber(value) ? value.problem : problem),
    });
  }
  return errors;
}

/**
 * A form that writes once. Taps share one id; a success or a definite refusal takes a new one; while the outcome
 * is unknown the fields are locked, and saving sends the same body again.
 */
export function useRecordForm<Values extends FieldValues, Body, Result>(
  options: RecordFormOptions<Values, Body, Result>,
): RecordForm<Values> {
  const { schema, defaultValues, prepare, send, onSaved } = options;
  const [writeId, setWriteId] = useState(newId);
  const [frozen, setFrozen] = useState<{ body: Body }>();
  const [failure, setFailure] = useState<Failure>();
  const [saving, setSaving] = useState(false);
  const phase = useRef<'editing' | 'sending' | 'saved'>('editing');

  const read = (values: Values) => check(schema, { ...(prepare?.(values) ?? values), id: writeId });
  const fields = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const { problems } = read(values);
      return problems ? { values: {}, errors: toFieldErrors(problems, values) } : { values, errors: {} };
    },
  });

  function showRefusal(refusal: Failure): void {
    setFailure(refusal);
    for (const [path, problem] of Object.entries(refusal.fieldProblems ?? {})) {
      if (path)
        fields.setError(
          path as Path<Values>,
          { type: 'server', message: describeProblem(problem) },
          { shouldFocus: true },
        );
    }
  }

  async function deliver(body: Body): Promise<void> {
    setFailure(undefined);
    setSaving(true);
    const outcome = await send(body, writeId).then(
      (result) => ({ result }),
      (error: unknown) => ({ refusal: toFailure(error) }),
    );
    const unknown =
      'refusal' in outcome &&
      (outcomeIsUnknown(outcome.refusal) || (frozen !== undefined && outcome.refusal.status === 0));
    setFrozen(unknown ? { body } : undefined);
    if (!unknown) setWriteId(newId());
    setSaving(false);
    if ('refusal' in outcome) return showRefusal(outcome.refusal);
    phase.current = 'saved';
    onSaved?.(outcome.result, body);
  }

  async function submit(): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'sending';
    if (frozen) await deliver(frozen.body);
    else
      await fields.handleSubmit(
        (values) => deliver(read(values).value as Body),
        () => setFailure(undefined),
      )();
    if (phase.current === 'sending') phase.current = 'editing';
  }

  return {
    fields,
    submit,
    saving,
    failure,
    locked: frozen !== undefined,
    isSaved: () => phase.current === 'saved',
    startAgain(values: Values = defaultValues): void {
      phase.current = 'editing';
      fields.reset(values);
    },
  };
}
