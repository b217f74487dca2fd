import { getDocumentTitle } from '../documents/index.js';
import { joinNonEmpty } from '../text/index.js';
import { toSingleLine } from './plainText.js';
import { createFormatters, trimText } from './view/formatters.js';
import { derivePrintedState } from './view/printedState.js';

function describeEstimateTerms({ document, state, formatAmount, formatDate }) {
  return joinNonEmpty(
    [
      document.validUntil &&
        `It is valid until ${formatDate(document.validUntil)}.`,
      state.amountDue > 0 &&
        `A deposit of ${formatAmount(state.amountDue)} books the work.`,
    ],
    ' ',
  );
}

function describeBalance({ document, state, formatAmount, formatDate }) {
  if (state.isVoid) {
    return 'It is void, so there is nothing to pay.';
  }
  if (state.isPaid) {
    return 'It is paid in full, so there is nothing more to pay.';
  }
  const balance = formatAmount(state.balance);
  const paid = formatAmount(state.paid);
  return joinNonEmpty(
    [
      state.paid > 0
        ? `With ${paid} already paid, the balance due is ${balance}.`
        : `The amount due is ${balance}.`,
      document.dueDate && `Due date: ${formatDate(document.dueDate)}.`,
    ],
    ' ',
  );
}

function describePaymentLink({ document, state }) {
  const { paymentLink } = document.businessSnapshot;
  return paymentLink && state.amountDue > 0
    ? `You can pay online at ${paymentLink}`
    : '';
}

function composeEstimate(context) {
  const { reference, total } = context;
  return {
    topic: reference,
    paragraphs: [
      `Thank you for asking us about this job. ${reference} is attached, and comes to ${total}.`,
      describeEstimateTerms(context),
      describePaymentLink(context),
      'To go ahead, or if you have any questions, just reply to this message.',
    ],
  };
}

function composeFollowUp({ reference, total }) {
  return {
    topic: `Following up on ${reference}`,
    paragraphs: [
      `Have you had a chance to look at ${reference}, for ${total}? A copy is attached.`,
      'If you would like to go ahead or change anything, just reply to this message.',
    ],
  };
}

function composeInvoice(context) {
  return {
    topic: context.reference,
    paragraphs: [
      `Thank you for your business. ${context.reference} is attached.`,
      describeBalance(context),
      describePaymentLink(context),
      'If you have any questions, just reply to this message.',
    ],
  };
}

function composeReminder(context) {
  return {
    topic: `Reminder: ${context.reference}`,
    paragraphs: [
      `This is a friendly reminder about ${context.reference}. A copy is attached.`,
      describeBalance(context),
      describePaymentLink(context),
      'If you have already paid, thank you, and please ignore this message.',
    ],
  };
}

function composeReceipt(context) {
  const { reference, state, formatAmount } = context;
  const paid = formatAmount(state.paid);
  return {
    topic: `Receipt for ${reference}`,
    paragraphs: [
      `Thank you. We have received ${paid} for ${reference}.`,
      `${describeBalance(context)} Your receipt is attached.`,
    ],
  };
}

const COMPOSERS = {
  estimate: { document: composeEstimate, reminder: composeFollowUp },
  invoice: {
    document: composeInvoice,
    reminder: composeReminder,
    receipt: composeReceipt,
  },
};

/** Returns the default `{subject, body}` that goes with a PDF, as plain text. */
export function composeMessage(
  document,
  { locale, purpose = 'document', sourceEstimate },
) {
  const composeContent = COMPOSERS[document.type][purpose];
  if (!composeContent) {
    throw new RangeError(
      `purpose "${purpose}" is not defined for type "${document.type}"`,
    );
  }
  const formatters = createFormatters({ currency: document.currency, locale });
  const state = derivePrintedState(document, sourceEstimate);
  const { topic, paragraphs } = composeContent({
    ...formatters,
    document,
    state,
    reference: joinNonEmpty([getDocumentTitle(document), document.number], ' '),
    total: formatters.formatAmount(state.total),
  });

  const { name, phone } = document.businessSnapshot;
  const clientName = trimText(document.clientSnapshot?.name);
  const greeting = clientName ? `Hello ${clientName},` : 'Hello,';
  const signature = joinNonEmpty(['Kind regards,', name, phone], '\n');
  return {
    subject: toSingleLine(joinNonEmpty([topic, name], ' from ')),
    body: joinNonEmpty([greeting, ...paragraphs, signature], '\n\n'),
  };
}
