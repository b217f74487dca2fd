import { electronicFormatIBAN } from 'ibantools';
import { z } from 'zod';
import { formatIban } from '../regions/index.js';
import {
  createDecimalField,
  createTextField,
  createTextFields,
  taxFields,
  toDecimalText,
  toTaxFormValues,
} from './formFields.js';
import { pickFields } from './pickFields.js';
import { profileSchema } from './records.js';
import { counterSchema, shortTextSchema } from './values.js';

const { shape } = profileSchema;

const TEXT_FIELDS = [
  'name',
  'address',
  'phone',
  'email',
  'estimatePrefix',
  'invoicePrefix',
  'estimateTitle',
  'invoiceTitle',
  'legalNote',
  'terms',
  'paymentInstructions',
];

const PICKER_FIELDS = [
  'trade',
  'currency',
  'logoId',
  'brandColor',
  'defaultTemplateId',
  'paperFormat',
];

// A row without a value is a suggested label that the owner did not fill in.
const businessIdsField = z
  .array(
    z
      .object({
        label: createTextField(shortTextSchema),
        value: createTextField(shortTextSchema),
      })
      .refine(({ label, value }) => label !== '' || value === '', {
        path: ['label'],
        message: 'Say what kind of number this is.',
      }),
  )
  .transform(rows => rows.filter(row => row.value !== ''))
  .pipe(shape.businessIds);

const paymentLinkField = z
  .string()
  .trim()
  .transform(text =>
    text === '' || text.includes('://') ? text : `https://${text}`,
  )
  .pipe(shape.paymentLink);

const ibanField = z
  .string()
  .transform(text => electronicFormatIBAN(text.replace(/^\s*IBAN:?|\s/gi, '')))
  .pipe(shape.iban);

const createCounterField = (currentCounter, locale) =>
  createDecimalField({
    locale,
    schema: counterSchema.min(
      currentCounter,
      `Enter ${currentCounter} or higher, so that no number is used twice.`,
    ),
  });

/** `profile` is the stored profile, absent during Onboarding. Screens `.pick()` their fields. */
export const createProfileFormSchema = ({ locale, profile }) =>
  z.object({
    ...createTextFields(shape, TEXT_FIELDS),
    ...pickFields(shape, PICKER_FIELDS),
    ...taxFields,
    businessIds: businessIdsField,
    paymentLink: paymentLinkField,
    iban: ibanField,
    nextEstimateNo: createCounterField(profile?.nextEstimateNo ?? 1, locale),
    nextInvoiceNo: createCounterField(profile?.nextInvoiceNo ?? 1, locale),
    defaultDueDays: createDecimalField({
      locale,
      schema: shape.defaultDueDays,
    }),
    defaultValidDays: createDecimalField({
      locale,
      schema: shape.defaultValidDays,
    }),
  });

export const toProfileFormValues = (profile, { locale }) => ({
  ...pickFields(profile, [...TEXT_FIELDS, ...PICKER_FIELDS]),
  ...toTaxFormValues(profile, { locale }),
  businessIds: profile.businessIds,
  paymentLink: profile.paymentLink,
  iban: formatIban(profile.iban),
  nextEstimateNo: toDecimalText(profile.nextEstimateNo, { locale }),
  nextInvoiceNo: toDecimalText(profile.nextInvoiceNo, { locale }),
  defaultDueDays: toDecimalText(profile.defaultDueDays, { locale }),
  defaultValidDays: toDecimalText(profile.defaultValidDays, { locale }),
});
