import {
  captureRequestUrl,
  renderWelcomeScreen,
} from '../../test/native/renderEntry.js';
import './index.js';

jest.mock('./stack.json', () => ({ portOffset: 10, modelName: null }), {
  virtual: true,
});

beforeEach(renderWelcomeScreen);

test('signs in at the Auth emulator', async () => {
  expect(await captureRequestUrl('Continue')).toMatch(
    /^http:\/\/127\.0\.0\.1:9109\//,
  );
});

test('calls functions at the Functions emulator', async () => {
  expect(await captureRequestUrl('Email me a code')).toBe(
    'http://127.0.0.1:5011/demo-chalkbill/us-central1/requestCode',
  );
});
