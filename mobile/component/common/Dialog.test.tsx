import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import '@/i18n/i18n';
import { Dialog } from './Dialog';

const onClose = jest.fn();
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(() => renderAsync(<Dialog title="Sign out?" onClose={onClose} />));

test('dismisses the keyboard, which would cover it', () => {
  expect(dismissKeyboard).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('is a window overlay, which can open over another dialog', () => {
    expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(1);
  });
} else {
  test('closes on the back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalled();
  });
}
