import { createStore } from 'zustand/vanilla';

/** Online means that our server answers, whatever the radio says. Every request updates it. */
export const connection = createStore<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (connection.getState().online !== online) connection.setState({ online });
}

export const isOnline = () => connection.getState().online;
