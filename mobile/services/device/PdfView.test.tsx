import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

const URI = 'file:///documents/note.pdf';

test('passes the file address to the native view', () => {
  render(<PdfView uri={URI} onError={jest.fn()} />);
  expect(screen.root.props.source).toBe(URI);
});

test("forwards the native view's error event", () => {
  const onError = jest.fn();
  render(<PdfView uri={URI} onError={onError} />);
  fireEvent(screen.root, 'error');
  expect(onError).toHaveBeenCalled();
});
