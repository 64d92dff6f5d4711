import { decodeFile, ENCODINGS } from '@fam/domain/csv/decode';

// A phone gets other builds of the decoder than Node and the browser do.

const KOELN_EURO = Uint8Array.of(0x4b, 0xf6, 0x6c, 0x6e, 0x80);

test('Windows-1252 is refused as UTF-8, and read with its euro sign once chosen', () => {
  expect(() => decodeFile(KOELN_EURO)).toThrow('not UTF-8');
  expect(decodeFile(KOELN_EURO, 'windows-1252')).toBe('Köln€');
});

test('every encoding that the picker offers can be read', () => {
  for (const encoding of Object.keys(ENCODINGS))
    expect(
      decodeFile(encoding === 'utf-16le' ? Uint8Array.of(0xff, 0xfe, 65, 0) : Uint8Array.of(65), encoding),
    ).toBe('A');
});
