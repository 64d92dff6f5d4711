// Only a phone's sheets are dragged.
export { Fragment as GestureRoot } from 'react';
