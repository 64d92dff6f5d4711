import { expect, it } from 'vitest';
import { html, printable, trusted } from './html';

it('keeps values as text in elements and attributes', () => {
  const typed = `"><b a='1'>&amp;`;
  const escaped = '&#34;&#62;&#60;b a=&#39;1&#39;&#62;&#38;amp;';
  // prettier-ignore
  expect(html`<p title="${typed}">${typed}</p>`.markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

it('nests templates and lists without escaping twice, and skips what is absent', () => {
  // prettier-ignore
  const list = html`<ul>${['<', 0].map((item) => html`<li>${item}</li>`)}${false}${null}${trusted('<hr>')}</ul>`;
  expect(list.markup).toBe('<ul><li>&#60;</li><li>0</li><hr></ul>');
});

it('lays a page out for A4 either way up', () => {
  const page = printable({ title: '</title>', css: '', body: html`x`, landscape: true });
  expect(page).toMatchObject({ widthMm: 297, heightMm: 210 });
  expect(page.html).toContain('<title>&#60;/title&#62;</title>');
});
