import {zodResolver} from '@hookform/resolvers/zod';
import {type Control, type DefaultValues, type FieldValues, useForm} from 'react-hook-form';
import type {z} from 'zod';
import type {ServiceContext} from '../../services/context';
import {useAdapters} from '../useEnvironment';
import {useServiceMutation} from '../useServiceMutation';

interface TimedFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  buildSchema(now: number): z.ZodType<Values, Values>;
  saveValues(context: ServiceContext, values: Values): Promise<unknown>;
  onSaved(values: Values): void;
}

export interface TimedForm<Values extends FieldValues> {
  control: Control<Values>;
  isDirty: boolean;
  isSaving: boolean;
  submitForm(): Promise<void>;
}

/** A form that is saved once, and whose schema depends on the time at which it is validated. */
export function useTimedForm<Values extends FieldValues>({
  defaultValues,
  buildSchema,
  saveValues,
  onSaved,
}: TimedFormOptions<Values>): TimedForm<Values> {
  const {clock} = useAdapters();
  const mutation = useServiceMutation(saveValues);
  const {control, formState, handleSubmit} = useForm<Values>({
    defaultValues,
    resolver: (...parameters) => zodResolver(buildSchema(clock.getTime()))(...parameters),
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: mutation.isPending || mutation.isSuccess,
    submitForm: handleSubmit(values => mutation.mutate(values, {onSuccess: () => onSaved(values)})),
  };
}
