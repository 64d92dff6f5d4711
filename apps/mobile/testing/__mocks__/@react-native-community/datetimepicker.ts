// A host element of this name: a test finds it and calls its handlers as the system's calendar would.
export default 'DateTimePicker';
