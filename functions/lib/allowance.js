import { setTimeout as sleep } from 'node:timers/promises';

import {
  FREE_LIMITS,
  getRemainingAllowance,
  isPro,
  UserFacingError,
} from '@chalkbill/core';

import { getUserRef, runAccountTransaction } from './accounts.js';
import { DAY_MS, MINUTE_MS } from './durations.js';
import { hashKey } from './hash.js';
import { readAllowanceState, writeUsage } from './usage.js';

/** Exceeds every metered function's timeout, so an expired lease means a crash. */
export const LEASE_MS = 5 * MINUTE_MS;
export const RECEIPT_RETENTION_DAYS = 7;

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 40;

const FREE_LIMIT_MESSAGES = {
  aiGenerations: `You've used your ${FREE_LIMITS.aiGenerations} free AI drafts.`,
  exports: `You've used your ${FREE_LIMITS.exports} free sends and exports.`,
};

/** Thrown by work whose side effect may or may not have happened. */
export class UnknownOutcomeError extends Error {
  name = 'UnknownOutcomeError';
}

// A receipt is the idempotency record of one request.
const getReceiptRef = (firestore, { uid, operation, requestId }) =>
  getUserRef(firestore, uid)
    .collection('requests')
    .doc(hashKey(operation, requestId));

/** Returns `{status: 'reserved'}`, or the receipt of an earlier attempt. */
const reserveAllowance = (services, request) =>
  runAccountTransaction(services, request.uid, async transaction => {
    const { firestore } = services;
    const { uid, counter, isRepeatable = true } = request;
    const now = services.now();
    const receiptRef = getReceiptRef(firestore, request);

    const receipt = (await transaction.get(receiptRef)).data();
    const hasCrashed =
      receipt?.status === 'running' && receipt.leaseExpiresAt <= now;
    if (receipt && !hasCrashed) {
      return receipt;
    }
    if (hasCrashed && !isRepeatable) {
      return { status: 'unknown' };
    }

    const state = await readAllowanceState(transaction, firestore, uid);
    const leaseExpiresAt = now + LEASE_MS;
    if (!isPro(state.entitlement, now)) {
      const reservations = state.reservations.filter(
        reservation => reservation.leaseExpiresAt > now,
      );
      const reservedCount = reservations.filter(
        reservation => reservation.counter === counter,
      ).length;
      if (reservedCount >= getRemainingAllowance(state, now)[counter]) {
        throw new UserFacingError('free-limit', FREE_LIMIT_MESSAGES[counter]);
      }
      writeUsage(transaction, firestore, uid, {
        usage: state.usage,
        reservations: [
          ...reservations,
          { id: receiptRef.id, counter, leaseExpiresAt },
        ],
      });
    }
    transaction.set(receiptRef, {
      status: 'running',
      leaseExpiresAt,
      deleteAt: new Date(now + RECEIPT_RETENTION_DAYS * DAY_MS),
    });
    return { status: 'reserved' };
  });

/** Ends a reservation. Without `receiptFields`, the request may run again. */
const settleAllowance = (services, request, { isCharged, receiptFields }) =>
  runAccountTransaction(services, request.uid, async transaction => {
    const { firestore } = services;
    const { uid, counter } = request;
    const receiptRef = getReceiptRef(firestore, request);
    const { usage, reservations } = await readAllowanceState(
      transaction,
      firestore,
      uid,
    );

    // A request that began under Pro holds no reservation and is never charged.
    if (reservations.some(({ id }) => id === receiptRef.id)) {
      writeUsage(transaction, firestore, uid, {
        usage: { ...usage, [counter]: usage[counter] + (isCharged ? 1 : 0) },
        reservations: reservations.filter(({ id }) => id !== receiptRef.id),
      });
    }
    if (receiptFields) {
      transaction.update(receiptRef, receiptFields);
    } else {
      transaction.delete(receiptRef);
    }
  });

// Polls outside a transaction, so as not to block the attempt that it waits for.
const waitForRunningAttempt = async ({ firestore }, request) => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await sleep(POLL_INTERVAL_MS);
    const receipt = await getReceiptRef(firestore, request).get();
    if (receipt.get('status') !== 'running') {
      return;
    }
  }
};

const runReservedWork = async (services, request, work) => {
  let result;
  try {
    result = await work();
  } catch (error) {
    await settleAllowance(services, request, {
      isCharged: false,
      receiptFields:
        error instanceof UnknownOutcomeError ? { status: 'unknown' } : null,
    });
    throw error;
  }

  const isCharged = request.isChargeable?.(result) ?? true;
  await settleAllowance(services, request, {
    isCharged,
    receiptFields: isCharged
      ? { status: 'done', resultJson: JSON.stringify(result) }
      : null,
  });
  return result;
};

/**
 * Runs `work` at most once for `{uid, operation, requestId}`, and charges
 * `request.counter` if it succeeds. A retry returns the stored result.
 *
 * `request.isChargeable(result)` may declare a result free; it is then not stored.
 * `request.isRepeatable: false` forbids a second run after a crashed attempt.
 */
export const runWithAllowance = async (services, request, work) => {
  let receipt = await reserveAllowance(services, request);
  if (receipt.status === 'running') {
    await waitForRunningAttempt(services, request);
    receipt = await reserveAllowance(services, request);
  }

  switch (receipt.status) {
    case 'reserved':
      return runReservedWork(services, request, work);
    case 'done':
      return JSON.parse(receipt.resultJson);
    case 'running':
      throw new UserFacingError(
        'in-progress',
        "We're still working on that. Try again in a moment.",
      );
    default:
      throw new UnknownOutcomeError(
        `An earlier attempt of ${request.operation} has no known outcome.`,
      );
  }
};
