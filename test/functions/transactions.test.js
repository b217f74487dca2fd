import { GrpcStatus } from 'firebase-admin/firestore';

import { runTransaction } from '../../functions/lib/transactions.js';
import { closeAdmin, getAdmin } from '../support/admin.js';

afterAll(closeAdmin);

const runFailingOnce = details => {
  const error = Object.assign(new Error(`3 INVALID_ARGUMENT: ${details}`), {
    code: GrpcStatus.INVALID_ARGUMENT,
    details,
  });
  const update = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue('committed');
  return runTransaction(getAdmin().firestore, update);
};

describe('a transaction on the emulator', () => {
  test('is retried after a lock timeout closes it', async () => {
    const result = await runFailingOnce('Transaction is invalid or closed.');

    expect(result).toBe('committed');
  });

  test('is not retried after any other INVALID_ARGUMENT', async () => {
    await expect(runFailingOnce('Document is too large.')).rejects.toThrow(
      'Document is too large.',
    );
  });
});
