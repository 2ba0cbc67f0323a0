// The real library runs here, down to the page that it hands the WebView.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';
import { SignaturePad } from '../../src/services/device/native/SignaturePad';
import { paper } from '../../src/theme';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function openPad() {
  const pad = createRef();
  const onStroke = jest.fn();
  const injectJavaScript = jest.fn();
  render(<SignaturePad ref={pad} label="Signature" onStroke={onStroke} />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
  const webView = screen.UNSAFE_getByType('WebView');
  const pageSays = data =>
    fireEvent(webView, 'message', { nativeEvent: { data } });
  return { pad, onStroke, injectJavaScript, webView, pageSays };
}

test('a signature is read as bare base64 JPEG, even on a double tap', async () => {
  const { pad, onStroke, webView, pageSays } = openPad();
  pageSays('BEGIN');
  const reads = [pad.current.read(), pad.current.read()];
  pageSays('data:image/jpeg;base64,/9j/');

  expect(await Promise.all(reads)).toEqual(['/9j/', '/9j/']);
  expect(onStroke).toHaveBeenCalledTimes(1);
  expect(webView.props.source.html).toContain("imageType = 'image/jpeg'");
});

test('an untouched or cleared pad reads as null', async () => {
  const { pad, injectJavaScript, pageSays } = openPad();
  expect(await pad.current.read()).toBeNull();

  pageSays('BEGIN');
  pad.current.clear();
  expect(await pad.current.read()).toBeNull();
  expect(injectJavaScript.mock.calls).toEqual([['clearSignature();true;']]);
});

test('a read ends if the page reloads under it', async () => {
  const { pad, webView, pageSays } = openPad();
  pageSays('BEGIN');
  const read = pad.current.read();
  fireEvent(webView, 'loadEnd');

  expect(await read).toBeNull();
});

test('the paper is white once the canvas is sized, since JPEG turns clear to black', () => {
  let painted, resize;
  const context = {
    scale() {},
    clearRect() {},
    fillRect: () => (painted = context.fillStyle),
  };
  const canvas = {
    style: {},
    addEventListener() {},
    getContext: () => context,
    querySelector: () => canvas,
  };
  runInNewContext(openPad().webView.props.source.html.split(/<\/?script>/)[1], {
    window: {},
    document: { getElementById: () => canvas, addEventListener() {} },
    ResizeObserver: function (callback) {
      this.observe = () => (resize = callback);
    },
  });

  painted = 'wiped by the resize';
  resize();
  expect(painted).toBe(paper.white);
});
