import { APP_ID, findPlanId } from '@chalkbill/core';

import { createPurchaseError } from '../billing/errors.js';

const toPeriod = transaction => {
  const { expiresDate, revocationDate } = transaction;
  return {
    plan: findPlanId(transaction.productId),
    status: revocationDate ? 'ended' : 'paid',
    inTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    startedAt: transaction.purchaseDate,
    expiresAt: Math.min(expiresDate, revocationDate ?? Infinity),
    observedAt: transaction.signedDate,
  };
};

const toRenewal = renewalInfo => ({
  willRenew: renewalInfo.autoRenewStatus === 1,
  graceExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null,
  observedAt: renewalInfo.signedDate,
});

const decodeReport = async (
  verifier,
  { signedTransactionInfo, signedRenewalInfo },
) => {
  const transaction = await verifier.verifyAndDecodeTransaction(
    signedTransactionInfo,
  );
  if (!findPlanId(transaction.productId)) {
    throw createPurchaseError('purchase-invalid');
  }
  return {
    subscriptionId: `${transaction.environment}/${transaction.originalTransactionId}`,
    accountToken: transaction.appAccountToken ?? null,
    period: toPeriod(transaction),
    renewal: signedRenewalInfo
      ? toRenewal(await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
      : null,
  };
};

/**
 * Checks Apple's signatures. `getSettings` is read on first use and returns
 * `{rootCertificates (DER buffers), appAppleId (number), shouldCheckRevocation}`.
 */
export const createAppStoreVerifier = getSettings => {
  let verifiers;

  // App Review buys in Sandbox against the production server. The payload never
  // selects the environment, because two of the others skip the signature check.
  const createVerifiers = ({ Environment, SignedDataVerifier }) => {
    const { rootCertificates, appAppleId, shouldCheckRevocation } =
      getSettings();
    return [Environment.PRODUCTION, Environment.SANDBOX].map(
      environment =>
        new SignedDataVerifier(
          rootCertificates,
          shouldCheckRevocation,
          environment,
          APP_ID,
          appAppleId,
        ),
    );
  };

  const decodeInEitherEnvironment = async decode => {
    const library = await import('@apple/app-store-server-library');
    const { VerificationException, VerificationStatus } = library;
    verifiers ??= createVerifiers(library);

    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw createPurchaseError('unavailable', error);
        }
      }
    }
    throw createPurchaseError('purchase-invalid');
  };

  return {
    verifyReceipt: signedTransactionInfo =>
      decodeInEitherEnvironment(verifier =>
        decodeReport(verifier, { signedTransactionInfo }),
      ),

    /** Resolves to null for a notification with no transaction, such as TEST. */
    verifyNotification: signedPayload =>
      decodeInEitherEnvironment(async verifier => {
        const { data } = await verifier.verifyAndDecodeNotification(
          signedPayload,
        );
        return data?.signedTransactionInfo
          ? decodeReport(verifier, data)
          : null;
      }),
  };
};
