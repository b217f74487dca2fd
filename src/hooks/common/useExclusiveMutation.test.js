import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveMutation } from './useExclusiveMutation.js';

const neverSettle = () => new Promise(() => {});

const renderMutation = mutationFn => {
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  return renderHook(() => useExclusiveMutation({ mutationFn }), { wrapper })
    .result;
};

const runAndFlush = action =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });

const listVariables = mutationFn =>
  mutationFn.mock.calls.map(([variables]) => variables);

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('a second call before the next render is ignored', async () => {
  const mutationFn = jest.fn(neverSettle);
  const { mutate } = renderMutation(mutationFn).current;

  await runAndFlush(() => {
    mutate('first');
    mutate('second');
  });

  expect(listVariables(mutationFn)).toEqual(['first']);
});

test.each([
  ['succeeded', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Simulated failure'))],
])('a call runs after the previous one has %s', async (_, settle) => {
  const mutationFn = jest.fn(settle);
  const result = renderMutation(mutationFn);
  await runAndFlush(() => result.current.mutate('first'));

  await runAndFlush(() => result.current.mutate('second'));

  expect(listVariables(mutationFn)).toEqual(['first', 'second']);
});

test('a call runs after reset, while the previous one is pending', async () => {
  const mutationFn = jest.fn(neverSettle);
  const result = renderMutation(mutationFn);
  await runAndFlush(() => result.current.mutate('first'));
  await runAndFlush(() => result.current.reset());

  await runAndFlush(() => result.current.mutate('second'));

  expect(listVariables(mutationFn)).toEqual(['first', 'second']);
});
