import { createDocumentFormSchema, memoizeFactory } from '@chalkbill/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useFormatters } from '../common/useFormatters.js';

const getResolver = memoizeFactory((currency, locale) =>
  zodResolver(createDocumentFormSchema({ currency, locale })),
);

// The schema depends on the currency, which is itself a value of the form.
const resolveValues = (values, context, options) =>
  getResolver(values.currency, context.locale)(values, context, options);

/** Flattens react-hook-form's `errors` to paths such as "lines.2.quantity". */
export const listErrorPaths = errors =>
  Object.entries(errors)
    .filter(([, error]) => error)
    .flatMap(([name, error]) =>
      error.message
        ? name
        : listErrorPaths(error).map(path => `${name}.${path}`),
    );

/** Explains on blur why a figure is left out of the live totals. A blank field waits for Save. */
export const validateFilledField = (form, name) => {
  if (form.getValues(name)?.trim()) {
    form.trigger(name);
  }
};

/** A keystroke runs the schema only while an error is showing, to clear it once fixed. */
export const useEditorForm = defaultValues => {
  const { locale } = useFormatters();
  const form = useForm({
    defaultValues,
    resolver: resolveValues,
    context: { locale },
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const { subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors }) => {
          const errorPaths = listErrorPaths(errors);
          if (errorPaths.length > 0) {
            trigger(errorPaths);
          }
        },
      }),
    [subscribe, trigger],
  );

  return form;
};
