import { act } from '@testing-library/react-native';

import { renderStoreHook } from '../../../test/support/renderStoreHook.js';
import {
  createSampleInvoices,
  putRecords,
} from '../../../test/support/sampleInvoices.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { saveClient } from '../../services/clients/index.js';
import { markSent } from '../../services/documents/index.js';
import { loadSummaries } from '../../services/records/index.js';
import { selectProfile } from '../../store/index.js';
import { useDocuments } from './useDocuments.js';

const renderDocuments = (store, criteria) =>
  renderStoreHook(store, () => useDocuments(criteria)).result;

const listNumbers = result =>
  result.current.documents.map(({ number }) => number);

describe('with a few documents', () => {
  let store;

  beforeAll(async () => {
    ({ store } = await createTestStore());
    const client = await store.dispatch(saveClient({ name: 'Old Name' }));
    await saveTestDocument(store, { type: 'estimate', clientId: client.id });
    for (const issueDate of ['2020-01-01', '2021-01-01']) {
      const { id } = await saveTestDocument(store, { issueDate });
      await store.dispatch(markSent(id, { channel: 'manual' }));
    }
    await store.dispatch(saveClient({ id: client.id, name: 'Zoë Müller' }));
  });

  test.each([
    [{}, ['EST-0001', 'INV-0002', 'INV-0001']],
    [{ type: 'invoice' }, ['INV-0002', 'INV-0001']],
    [{ status: 'Draft' }, ['EST-0001']],
    [{ isOverdue: true }, ['INV-0001', 'INV-0002']],
    [{ query: 'inv-0002' }, ['INV-0002']],
    [{ query: 'MULLER zoe' }, ['EST-0001']],
    [{ query: 'Old Name' }, []],
  ])('%j lists %j', (criteria, expected) => {
    expect(listNumbers(renderDocuments(store, criteria))).toEqual(expected);
  });

  test("a Draft's row has the client's current name", () => {
    expect(renderDocuments(store).current.documents[0].clientName).toBe(
      'Zoë Müller',
    );
  });
});

describe('just after launching with 500 documents', () => {
  let storage;

  beforeAll(async () => {
    const phone = await createTestStore();
    storage = phone.storage;
    await putRecords(
      phone.store,
      'documents',
      createSampleInvoices(selectProfile(phone.store.getState()), 500),
    );
  });

  const launchAndRender = async criteria => {
    const { store } = await createTestStore({ storage });
    return {
      result: renderDocuments(store, criteria),
      loadAllPages: () => act(() => store.dispatch(loadSummaries('documents'))),
    };
  };

  test('the first window does not re-render as other pages load', async () => {
    const { result, loadAllPages } = await launchAndRender();
    const firstResult = result.current;
    await loadAllPages();
    expect(firstResult).toMatchObject({ isLoading: false, totalCount: 500 });
    expect(result.current).toBe(firstResult);
  });

  test('loadMore extends the window', async () => {
    const { result, loadAllPages } = await launchAndRender();
    await loadAllPages();
    act(() => result.current.loadMore());
    expect(result.current.documents).toHaveLength(100);
  });

  test('a search for an old document is loading until its page arrives', async () => {
    const { result, loadAllPages } = await launchAndRender({
      query: 'OLD-0001',
    });
    expect(result.current).toMatchObject({ documents: [], isLoading: true });
    await loadAllPages();
    expect(listNumbers(result)).toEqual(['OLD-0001']);
  });
});
