const keychain = new Map<string, string>();

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItem = (key: string) => keychain.get(checked(key)) ?? null;
export const setItem = (key: string, value: string) => void keychain.set(checked(key), value);
export const deleteItemAsync = async (key: string) => void keychain.delete(checked(key));
