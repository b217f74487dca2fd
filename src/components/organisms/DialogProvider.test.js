import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import { useDialog } from '../../context/index.js';

const renderDialogApi = () => {
  let dialogApi;
  const Consumer = () => {
    dialogApi = useDialog();
    return null;
  };
  renderWithProviders(<Consumer />);
  return dialogApi;
};

const openDialog = (showDialog, dialogProps) => {
  let result;
  act(() => {
    result = showDialog(dialogProps);
  });
  return result;
};

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (label, expected) => {
  const { confirm } = renderDialogApi();
  const result = openDialog(confirm, {
    title: 'Delete it?',
    confirmLabel: 'Delete',
  });

  pressButton(label);

  expect(await result).toBe(expected);
});

test('choose resolves to the value of the pressed option', async () => {
  const { choose } = renderDialogApi();
  const result = openDialog(choose, {
    title: 'Delete it?',
    options: [
      { label: 'Void', value: 'void' },
      { label: 'Delete', value: 'delete' },
    ],
  });

  pressButton('Delete');

  expect(await result).toBe('delete');
});

test('a second dialog waits until the first is answered', () => {
  const { confirm } = renderDialogApi();
  openDialog(confirm, { title: 'First' });
  openDialog(confirm, { title: 'Second' });
  expect(screen.queryByText('Second')).toBeNull();

  pressButton('Continue');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a question that is asked twice at once is shown once', () => {
  const { confirm } = renderDialogApi();
  openDialog(confirm, { title: 'Discard it?' });
  openDialog(confirm, { title: 'Discard it?' });

  pressButton('Continue');

  expect(screen.queryByText('Discard it?')).toBeNull();
});

test('only the first of two identical questions is confirmed', async () => {
  const { confirm } = renderDialogApi();
  const results = [
    openDialog(confirm, { title: 'Discard it?' }),
    openDialog(confirm, { title: 'Discard it?' }),
  ];

  pressButton('Continue');

  expect(await Promise.all(results)).toEqual([true, false]);
});

test('an answered question can be asked again', async () => {
  const { confirm } = renderDialogApi();
  const result = openDialog(confirm, { title: 'Discard it?' });
  pressButton('Cancel');
  await result;

  openDialog(confirm, { title: 'Discard it?' });

  expect(screen.getByText('Discard it?')).toBeOnTheScreen();
});
