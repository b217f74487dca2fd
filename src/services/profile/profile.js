import * as core from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

import { isLiveRecord } from '../../repositories/index.js';
import { runTransaction, selectLocaleSettings } from '../../store/index.js';

const MAX_UNIX_SECONDS = 2 ** 32;

// Below every real timestamp, and lower the later it is made. So a profile from
// Onboarding loses the merge to any profile that the account already had.
const getOnboardingStamp = now =>
  Math.max(1, MAX_UNIX_SECONDS - Math.floor(now / 1000));

export const createProfile = fields => (dispatch, getState) =>
  dispatch(
    runTransaction(async transaction => {
      const existing = await transaction.getReadableRecord(
        'profile',
        core.PROFILE_ID,
      );
      if (isLiveRecord(existing)) {
        return existing;
      }
      const clock = transaction.getClock();
      const { region } = selectLocaleSettings(getState());
      return transaction.saveStampedRecord('profile', {
        ...core.createProfile(fields, {
          ...clock,
          userId: transaction.uid,
          region,
        }),
        updatedAt: getOnboardingStamp(clock.now),
      });
    }),
  );

// Where both phones changed a field, the save descends from the opened version
// alone, so that sync keeps the other phone's change as a lost edit.
const selectBaseVersion = (changes, { openedProfile, profile }) =>
  openedProfile &&
  Object.keys(changes).some(
    field => !isEqual(profile[field], openedProfile[field]),
  )
    ? openedProfile
    : profile;

/** A default `invoiceTitle` follows the tax rate; a custom one stays. */
const resolveInvoiceTitle = (
  profile,
  { taxRatePct = profile.taxRatePct },
  region,
) =>
  profile.invoiceTitle ===
  core.getDefaultInvoiceTitle(profile.taxRatePct, region)
    ? core.getDefaultInvoiceTitle(taxRatePct, region)
    : profile.invoiceTitle;

/** A form passes `openedProfile`, the version that it was filled from. */
export const updateProfile =
  (changes, { openedProfile } = {}) =>
  (dispatch, getState) =>
    dispatch(
      runTransaction(async transaction => {
        const profile = await transaction.getRecord('profile', core.PROFILE_ID);
        const loweredField = core.COUNTER_FIELDS.find(
          field => changes[field] < profile[field],
        );
        if (loweredField) {
          throw new core.UserFacingError(
            'number-used',
            `The next number can't go back below ${profile[loweredField]}, because numbers are never reused.`,
          );
        }
        const { versionVector = {} } = selectBaseVersion(changes, {
          openedProfile,
          profile,
        });
        const { region } = selectLocaleSettings(getState());
        return transaction.saveRecord('profile', {
          ...profile,
          invoiceTitle: resolveInvoiceTitle(profile, changes, region),
          ...changes,
          versionVector,
        });
      }),
    );
