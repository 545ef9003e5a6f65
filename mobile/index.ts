import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { defineBackgroundWork } from '@/services/device/background';
import { createNativeDevice } from '@/services/device/nativeDevice';
import { sendInBackground } from '@/store/appStore';

const device = createNativeDevice();

defineBackgroundWork(() => sendInBackground(device));
registerRootComponent(() => createElement(App, { device }));
