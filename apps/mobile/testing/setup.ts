import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Seeing Node's Buffer, this library would take Expo's UTF-8-only TextDecoder for Node's. A phone has no Buffer.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

// A sheet looks for its scroll view's native handle, and the test renderer has none.
const { warn } = console;
console.warn = (...parts) => /scrollable node handle/.test(String(parts[0])) || warn(...parts);
