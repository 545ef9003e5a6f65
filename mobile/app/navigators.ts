import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes, TabRoutes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

/** Each screen draws its own header, with targets large enough for a glove. */
export const NO_HEADER = { headerShown: false };
