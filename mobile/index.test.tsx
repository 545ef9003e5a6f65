import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { i18n } from '@/i18n/i18n';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-sqlite', () => ({}));
// Only Metro compiles CSS.
jest.mock('@/global.css', () => ({}));

process.env.EXPO_PUBLIC_API_URL = 'https://arriero.example';
const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
const [, runBackgroundTask] = jest.mocked(defineTask).mock.lastCall;

test('a new installation opens on the sign-in form', async () => {
  await renderAsync(<RootComponent />);
  expect(screen.getByLabelText(i18n.t('auth.companyCode'))).toBeOnTheScreen();
});

test('the background task succeeds with nobody signed in', async () => {
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
});
