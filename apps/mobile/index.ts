import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';

// Libraries throw and catch as they load. With the bundle's top level on the stack, V8 parses all of it again.
if (Platform.OS === 'web') queueMicrotask(() => registerRootComponent(App));
else registerRootComponent(App);
