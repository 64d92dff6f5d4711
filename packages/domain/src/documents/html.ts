/** Markup that is safe to embed. A plain string never is: `html` escapes it. */
class Html {
  constructor(readonly markup: string) {}
}

type Content = Html | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content === false || content == null) return '';
  if (typeof content === 'object') return content.map(markupOf).join('');
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, in elements and in quoted attributes. */
export const html = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Html(parts.map((part, index) => part + markupOf(values[index])).join(''));

/** For markup that the code itself made, such as a QR code's SVG. Never for what a user typed. */
export const trusted = (markup: string) => new Html(markup);

export const PIXELS_PER_MM = 96 / 25.4;

/** A whole HTML document and the paper that it is laid out for. */
export interface Printable {
  html: string;
  widthMm: number;
  heightMm: number;
  marginMm: number;
}

interface Page {
  /** Browsers offer it as the PDF's file name. */
  title: string;
  css: string;
  body: Html;
  landscape?: boolean;
  marginMm?: number;
}

/** An A4 document that loads nothing and runs nothing. On a screen it shows as a sheet with its margins. */
export function printable({ title, css, body, landscape = false, marginMm = 12 }: Page): Printable {
  const [widthMm, heightMm] = landscape ? [297, 210] : [210, 297];
  const paper = `
    @page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${marginMm}mm; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { color-scheme: only light; background: #fff; -webkit-text-size-adjust: none; }
    body { margin: 0; color: #111b21; font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; }
    @media screen { body { padding: ${marginMm}mm; } }`;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        ${trusted(`<style>${paper}${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: document.markup, widthMm, heightMm, marginMm };
}
