// Stands in for global.css. NativeWind leaves class names alone under Jest unless it is set up by hand.
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(`${process.env.NATIVE_STYLES_DIR}/${Platform.OS}.json`, 'utf8')));
