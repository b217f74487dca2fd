import { getPorts } from './addresses.js';

test('stacks at offsets 0, 10, ... 3,920 share no port', () => {
  const ports = Array.from({ length: 393 }, (_, index) =>
    Object.values(getPorts(index * 10)),
  ).flat();

  expect(new Set(ports).size).toBe(ports.length);
});
