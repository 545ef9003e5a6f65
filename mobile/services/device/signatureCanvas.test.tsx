import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import SignatureView from 'react-native-signature-canvas';
import { WebView } from 'react-native-webview';
import { signatureCanvasOn } from './signatureCanvas';

// The library's own component runs here, on the mock WebView of the Jest setup.

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const SignatureCanvas = signatureCanvasOn(SignatureView);
const POINTS = [
  { x: 10, y: 10 },
  { x: 200, y: 90 },
];
const STROKES_JSON = JSON.stringify([{ points: POINTS }]);

const injectJavaScript = jest.spyOn(WebView.prototype, 'injectJavaScript');
const imageContext = {
  resize: jest.fn(() => imageContext),
  renderAsync: async () => ({
    width: 1680,
    height: 400,
    saveAsync: async () => ({ base64: 'AQID' }),
  }),
};

const getWebView = () => screen.UNSAFE_getByType(WebView);
const postFromPage = (data) => fireEvent(getWebView(), 'message', { nativeEvent: { data } });
const setLayout = (layout) => fireEvent(screen.root, 'layout', { nativeEvent: { layout } });

function renderCanvas() {
  const ref = createRef();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(imageContext);
  render(<SignatureCanvas ref={ref} penColor="#12409E" onStroke={jest.fn()} />);
  setLayout({ width: 600, height: 300 });
  return ref;
}

function drawStroke() {
  for (const message of ['BEGIN', 'END', STROKES_JSON]) postFromPage(message);
}

function readDrawing(canvas) {
  const drawing = canvas.current.read();
  postFromPage('data:image/png;base64,AAAA');
  return drawing;
}

test('read returns null while nothing is drawn', async () => {
  expect(await renderCanvas().current.read()).toBeNull();
});

test('read returns the PNG and the points of each stroke', async () => {
  const canvas = renderCanvas();
  drawStroke();
  expect(await readDrawing(canvas)).toEqual({ png: new Uint8Array([1, 2, 3]), strokes: [POINTS] });
});

test('read scales a high-density image down to 420 pixels wide', async () => {
  const canvas = renderCanvas();
  drawStroke();
  await readDrawing(canvas);
  expect(imageContext.resize).toHaveBeenCalledWith({ width: 420, height: 100 });
});

test('clear clears the page', () => {
  const canvas = renderCanvas();
  drawStroke();
  act(() => canvas.current.clear());
  expect(injectJavaScript).toHaveBeenLastCalledWith('clearSignature();true;');
});

test('a drawn canvas keeps its size and is scaled down when the keyboard opens', () => {
  renderCanvas();
  drawStroke();
  setLayout({ width: 600, height: 150 });
  expect(screen.toJSON().children[0].props.style).toMatchObject({
    width: 600,
    height: 300,
    transform: [{ scale: 0.5 }],
  });
});

test('a reloaded page gets its strokes back', () => {
  renderCanvas();
  drawStroke();
  fireEvent(getWebView(), 'loadEnd');
  expect(injectJavaScript).toHaveBeenLastCalledWith(`fromData(${STROKES_JSON},false);true;`);
});

test('a read that was pending when the page reloaded is requested again', () => {
  const canvas = renderCanvas();
  drawStroke();
  void canvas.current.read();
  fireEvent(getWebView(), 'loadEnd');
  expect(injectJavaScript).toHaveBeenLastCalledWith('readSignature();true;');
});
