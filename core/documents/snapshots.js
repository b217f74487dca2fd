import isEqual from 'fast-deep-equal';
import { pickFields } from '../schemas/pickFields.js';
import {
  businessSnapshotShape,
  clientSnapshotShape,
} from '../schemas/records.js';
import { stampRecord } from '../sync/stampRecord.js';
import { isDraft } from './activity.js';
import { isUntouchedConversion } from './conversionIdentity.js';

const PAYMENT_DETAIL_FIELDS = ['paymentInstructions', 'paymentLink', 'iban'];

export const createBusinessSnapshot = profile =>
  pickFields(profile, Object.keys(businessSnapshotShape));

/** Returns blank fields when `client` is null. */
export const createClientSnapshot = client =>
  Object.fromEntries(
    Object.keys(clientSnapshotShape).map(name => [name, client?.[name] ?? '']),
  );

/** Returns the same `document` if its snapshots are current. A deleted client leaves its last snapshot. */
export const replaceSnapshots = (document, { profile, client }) => {
  const businessSnapshot = createBusinessSnapshot(profile);
  const clientSnapshot =
    client && !client.deleted
      ? createClientSnapshot(client)
      : document.clientSnapshot;
  const isCurrent =
    isEqual(businessSnapshot, document.businessSnapshot) &&
    isEqual(clientSnapshot, document.clientSnapshot);
  return isCurrent
    ? document
    : { ...document, businessSnapshot, clientSnapshot };
};

/** Gives a Draft the current profile and client. */
export const applyLiveSnapshots = (document, context) =>
  isDraft(document) ? replaceSnapshots(document, context) : document;

export const hasOutdatedSnapshots = (document, context) =>
  !isDraft(document) && replaceSnapshots(document, context) !== document;

export const hasOutdatedPaymentDetails = ({ businessSnapshot }, profile) =>
  PAYMENT_DETAIL_FIELDS.some(name => businessSnapshot[name] !== profile[name]);

/**
 * Writes the live details into a stored Draft that is about to go out. An untouched
 * conversion is stamped too, so that another phone's conversion cannot replace it.
 */
export const freezeSnapshots = (document, context) => {
  const frozen = applyLiveSnapshots(document, context);
  return frozen !== document || isUntouchedConversion(document)
    ? stampRecord(frozen, document, context)
    : document;
};

/** Appends `entry`, freezing the snapshots if it takes the document out of Draft. */
export const appendEntry = (document, entry, context) => ({
  ...freezeSnapshots(document, context),
  activity: [...document.activity, entry],
});
