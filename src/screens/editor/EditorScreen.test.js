import { createLine } from '@chalkbill/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import Text from '../../components/atoms/Text.js';
import { DialogProvider } from '../../components/index.js';
import { ROUTES } from '../../config/routes.js';
import {
  buildDraft,
  convertEstimate,
  markAccepted,
  markSent,
  readDocument,
  updateDocument,
} from '../../services/documents/index.js';
import { storeUnsavedDraft } from '../../services/editor/index.js';
import { runTransaction, selectProfile } from '../../store/index.js';
import EditorScreen from './EditorScreen.js';

// Every part of the Editor draws text, so a spy on Text records what re-renders.
jest.mock('../../components/atoms/Text.js', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../components/atoms/Text.js').default,
  ),
}));

const SERVICES = { settings: { aiProviderName: 'Test provider' } };

// A finite gcTime starts a timer that keeps Jest from exiting.
const QUERY_CLIENT_CONFIG = {
  defaultOptions: {
    queries: { gcTime: Infinity },
    mutations: { gcTime: Infinity },
  },
};

const createLines = lineCount =>
  Array.from({ length: lineCount }, (_, index) =>
    createLine({ description: `Room ${index + 1}`, unitPrice: 1000 }),
  );

const renderEditor = async ({ store, services }, documentId) => {
  const Stack = createNativeStackNavigator();
  renderWithProviders(
    <Provider store={store}>
      <QueryClientProvider client={new QueryClient(QUERY_CLIENT_CONFIG)}>
        {/* Sheets render in the nearest DialogProvider, and need the store. */}
        <DialogProvider>
          <Stack.Navigator>
            <Stack.Screen
              name={ROUTES.Editor}
              component={EditorScreen}
              initialParams={{ documentId }}
            />
          </Stack.Navigator>
        </DialogProvider>
      </QueryClientProvider>
    </Provider>,
    { services },
  );
  await screen.findByText('Subtotal');
};

const openInvoice = async ({ lineCount = 2 } = {}) => {
  const testStore = await createTestStore({ services: SERVICES });
  const document = await saveTestDocument(testStore.store, {
    lines: createLines(lineCount),
  });
  await renderEditor(testStore, document.id);
  return { ...testStore, document };
};

const pressText = text =>
  act(async () => fireEvent.press(screen.getByText(text)));

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const saveDraft = async () => {
  await pressText('Save draft');
  await screen.findByText(/^Saved as/);
};

const readStoredDocument = async (store, id) =>
  (await store.dispatch(readDocument(id))).document;

const listRenderedTexts = async interaction => {
  Text.mockClear();
  await interaction();
  return Text.mock.calls.map(([props]) => props.children);
};

const recordQuantityKeystroke = async lineCount => {
  await openInvoice({ lineCount });
  await pressText('Room 2');
  return listRenderedTexts(() => typeText('Quantity', '3'));
};

describe('rendering', () => {
  it('re-renders only the edited row and the totals on a keystroke', async () => {
    const rowTexts = ['Quantity', '$30.00'];
    const totalsTexts = ['Subtotal', 'Total', '$140.00'];

    const renderedTexts = await recordQuantityKeystroke(12);

    expect(new Set(renderedTexts)).toEqual(
      new Set([...rowTexts, ...totalsTexts]),
    );
  });

  it('renders no more for a keystroke at 200 lines than at 12', async () => {
    const shortRenderCount = (await recordQuantityKeystroke(12)).length;
    screen.unmount();

    expect(await recordQuantityKeystroke(200)).toHaveLength(shortRenderCount);
  });

  it('mounts one page of a 500-line document and totals every line', async () => {
    await openInvoice({ lineCount: 500 });

    expect(screen.getAllByText(/^Room \d+$/)).toHaveLength(20);
    expect(screen.getByText('Draft · $5,000.00')).toBeOnTheScreen();
  });
});

it('opens a converted estimate read-only', async () => {
  const testStore = await createTestStore({ services: SERVICES });
  const { store } = testStore;
  const { id } = await saveTestDocument(store, { type: 'estimate' });
  await store.dispatch(markSent(id, { channel: 'manual' }));
  await store.dispatch(markAccepted(id));
  await store.dispatch(convertEstimate(id));

  await renderEditor(testStore, id);

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
  expect(screen.queryByText('Add item')).toBeNull();
});

describe('leaving a field', () => {
  const typeAndBlur = async (label, text) => {
    await openInvoice();
    await pressText('Room 2');
    await typeText(label, text);
    await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  };

  it.each([
    ['Quantity', '0', /greater than 0/],
    ['Unit price', '0.125', /at most 2 decimals/],
    ['Tax rate', '101', /100/],
    ['Discount', '21', /more than the subtotal/],
  ])('shows the error for %s %j', async (label, text, expectedMessage) => {
    await typeAndBlur(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no error for a price that is still blank', async () => {
    await typeAndBlur('Unit price', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it.each([
  ['2027-01-22', '2027-03-15'],
  [null, null],
])(
  'moves a due date of %s to %s with the issue date',
  async (dueDate, expected) => {
    const DatePicker = ({ onChange }) => (
      <Text onPress={() => onChange('2027-03-01')}>Pick March 1</Text>
    );
    const testStore = await createTestStore({
      services: { ...SERVICES, DatePicker },
    });
    const { store } = testStore;
    const { id } = await saveTestDocument(store, {
      issueDate: '2027-01-08',
      dueDate,
    });
    await renderEditor(testStore, id);

    await pressText('Jan 8, 2027');
    await pressText('Pick March 1');
    await saveDraft();

    expect(await readStoredDocument(store, id)).toMatchObject({
      issueDate: '2027-03-01',
      dueDate: expected,
    });
  },
);

describe('saving', () => {
  it('takes one number when Save is tapped twice', async () => {
    const testStore = await createTestStore({ services: SERVICES });
    const { store } = testStore;
    const draft = store.dispatch(
      buildDraft({ type: 'invoice', lines: createLines(1) }),
    );
    await store.dispatch(storeUnsavedDraft(draft));
    await renderEditor(testStore, draft.id);

    fireEvent.press(screen.getByText('Save draft'));
    await saveDraft();

    expect(selectProfile(store.getState()).nextInvoiceNo).toBe(2);
  });

  it('opens an invalid line that is on another page', async () => {
    await openInvoice({ lineCount: 25 });
    await pressText('Room 2');
    await typeText('Quantity', '0');
    await pressText('Next items');

    await pressText('Save draft');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Room 2');
    expect(
      screen.getByText('Quantity must be greater than 0.'),
    ).toBeOnTheScreen();
  });

  it('drops a line that was added and left blank', async () => {
    const { store, document } = await openInvoice();
    await pressText('Add item');

    await saveDraft();

    expect((await readStoredDocument(store, document.id)).lines).toHaveLength(
      2,
    );
  });

  it('keeps the typed text when the write fails', async () => {
    const { store, storage, document } = await openInvoice();
    await typeText('Notes', 'Two coats');
    storage.beforeWrite = () => {
      throw new Error('ENOSPC');
    };

    await pressText('Save draft');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two coats');
    expect((await readStoredDocument(store, document.id)).notes).toBe('');
  });

  it('keeps a template that was chosen while the form had unsaved changes', async () => {
    const { store, document } = await openInvoice();
    await typeText('Notes', 'Two coats');
    await act(() =>
      store.dispatch(updateDocument(document.id, { templateId: 'minimal' })),
    );

    await saveDraft();

    expect(await readStoredDocument(store, document.id)).toMatchObject({
      notes: 'Two coats',
      templateId: 'minimal',
    });
  });
});

describe('two presses before the next render', () => {
  const pressTextTwice = async text => {
    const button = await screen.findByText(text);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  };

  it('add the lines of Quick entry once', async () => {
    await openInvoice();
    await pressText('Quick entry');
    await typeText('Items and prices', '3 doors at 85');

    await pressTextTwice('Add 1 item');

    expect(screen.getByText(/^Draft ·/)).toHaveTextContent('Draft · $275.00');
  });

  it('apply a revision once', async () => {
    const addedLine = createLine({ description: 'Disposal', unitPrice: 3000 });
    const changes = [
      { kind: 'add', lineId: null, before: null, after: addedLine },
    ];
    const testStore = await createTestStore({
      services: {
        ...SERVICES,
        api: { reviseDocument: async () => ({ changes, notices: [] }) },
        permissions: { checkPermission: async () => 'granted' },
      },
    });
    const { id } = await saveTestDocument(testStore.store);
    await renderEditor(testStore, id);
    await pressText('Ask for a change');
    await typeText('What should change?', 'Add disposal 30');
    await pressText('Show changes');
    await pressText('Agree and continue');

    await pressTextTwice('Apply changes');

    expect(screen.getByText(/^Draft ·/)).toHaveTextContent('Draft · $130.00');
  });

  it('apply a markup that Undo reverts', async () => {
    await openInvoice();
    await pressText('Markup');
    await pressText('10%');
    await pressTextTwice('Apply to 2 items');

    await pressText('Undo');

    expect(screen.getByText(/^Draft ·/)).toHaveTextContent('Draft · $20.00');
  });
});

describe('an edit from another phone', () => {
  const receiveRemoteNotes = (store, document, notes) => {
    const updatedAt = document.updatedAt + 1;
    const remoteVersion = {
      ...document,
      notes,
      updatedAt,
      deviceId: 'remote',
      versionVector: { ...document.versionVector, remote: updatedAt },
    };
    return act(() =>
      store.dispatch(
        runTransaction(transaction =>
          transaction.putRecord('documents', remoteVersion),
        ),
      ),
    );
  };

  it('appears in a form with no unsaved changes', async () => {
    const { store, document } = await openInvoice();

    await receiveRemoteNotes(store, document, 'From the van');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the van');
  });

  it('is concurrent with unsaved changes that are saved after it', async () => {
    const { store, document } = await openInvoice();
    await typeText('Notes', 'Two coats');
    await receiveRemoteNotes(store, document, 'From the van');

    await saveDraft();

    const saved = await readStoredDocument(store, document.id);
    expect(saved.notes).toBe('Two coats');
    expect(saved.versionVector).not.toHaveProperty('remote');
  });
});
