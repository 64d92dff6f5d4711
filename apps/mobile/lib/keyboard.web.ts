// A browser keeps the focused field in view by itself, and the library would add a megabyte to every launch.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';
