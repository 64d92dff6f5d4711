export const readCopy = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);
