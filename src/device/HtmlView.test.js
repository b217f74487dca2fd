import { fireEvent, render, screen } from '@testing-library/react-native';
import HtmlView from './HtmlView.js';

const getWebView = () => screen.getByLabelText('Preview');

beforeEach(() => {
  render(<HtmlView html="<p>Total</p>" accessibilityLabel="Preview" />);
});

test('shows the HTML with JavaScript off', () => {
  expect(getWebView().props).toMatchObject({
    source: { html: '<p>Total</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('loading %s is allowed: %s', (url, expected) => {
  const { originWhitelist, onShouldStartLoadWithRequest } = getWebView().props;

  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'remounts after %s',
  eventName => {
    const originalWebView = getWebView();

    fireEvent(originalWebView, eventName);

    expect(getWebView() === originalWebView).toBe(false);
  },
);
