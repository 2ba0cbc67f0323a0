import { fireEvent, render, screen } from '@testing-library/react-native';
import { createPdfView } from '../../src/services/device/native/PdfView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PdfView = createPdfView('<p>viewer</p>');

function open() {
  const onError = jest.fn();
  render(<PdfView label="Certificate" base64="JVBERi0=" onError={onError} />);
  return { webView: screen.getByLabelText('Certificate'), onError };
}

test('the WebView is given the viewer and the PDF, and may go nowhere else', () => {
  const { source, onShouldStartLoadWithRequest: mayLoad } =
    open().webView.props;

  expect(source).toEqual({ html: expect.stringMatching(/viewer.*JVBERi0=/) });
  expect(mayLoad({ url: 'about:blank' })).toBe(true);
  expect(mayLoad({ url: 'https://example.com/' })).toBe(false);
});

test('a spinner shows until the first page does', () => {
  const { webView, onError } = open();
  expect(screen.getByLabelText('Opening the PDF')).toBeOnTheScreen();

  fireEvent(webView, 'message', { nativeEvent: { data: 'shown' } });
  expect(screen.queryByLabelText('Opening the PDF')).toBeNull();
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  'message',
  'error',
  'contentProcessDidTerminate',
  'renderProcessGone',
])('a failure that arrives as %s reaches the screen', event => {
  const { webView, onError } = open();
  fireEvent(webView, event, { nativeEvent: { data: 'failed' } });
  expect(onError).toHaveBeenCalledTimes(1);
});
