import {zodResolver} from '@hookform/resolvers/zod';
import {
  buildContactFormValues,
  type ContactDetails,
  contactFormSchema,
  type ContactFormValues,
  parseContactForm,
} from '@pitchfolio/domain';
import {useEffect, useRef} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {ContactEdit} from '../../services/contacts/saveContactEdit';
import {useRegionCode} from '../useProfile';

interface ContactForm {
  form: UseFormReturn<ContactFormValues>;
  isDirty: boolean;
  /** Validates the form, and passes the details that it opened with and now holds to `onValid`. */
  submitForm(onValid: (edit: ContactEdit) => void): Promise<void>;
  markSaved(details: ContactDetails): void;
}

/** The form of a contact. It follows `storedDetails` for as long as the user has changed nothing. */
export function useContactForm(storedDetails: ContactDetails): ContactForm {
  const regionCode = useRegionCode();
  const form = useForm<ContactFormValues>({
    resolver: zodResolver(contactFormSchema),
    defaultValues: buildContactFormValues(storedDetails),
  });
  const {reset} = form;
  const {isDirty} = form.formState;
  const baseDetails = useRef(storedDetails);
  const lastLoadedDetails = useRef(storedDetails);

  useEffect(() => {
    if (!isDirty && storedDetails !== lastLoadedDetails.current) {
      lastLoadedDetails.current = storedDetails;
      baseDetails.current = storedDetails;
      reset(buildContactFormValues(storedDetails));
    }
  }, [storedDetails, isDirty, reset]);

  return {
    form,
    isDirty,
    submitForm: onValid =>
      form.handleSubmit(values => {
        const before = baseDetails.current;
        onValid({before, after: parseContactForm(values, before, regionCode)});
      })(),
    markSaved(details) {
      baseDetails.current = details;
      reset(buildContactFormValues(details));
    },
  };
}
