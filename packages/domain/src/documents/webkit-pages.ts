import { PIXELS_PER_MM, type Printable } from './html';

/** Lines can wrap a little differently on paper than where they were measured. */
const PAGE_FILL = 0.97;

/**
 * WebKit, which prints on iOS, neither repeats a table's header nor keeps a row in one piece, and it
 * enlarges a page that has no width of its own. This script gives the body the paper's width, measures the rows,
 * and cuts each table into one table a page. It stands before the page's policy, which allows no other script.
 */
const script = (width: number, height: number) => `<script>
  addEventListener('DOMContentLoaded', () => {
    document.body.style.cssText = 'padding: 0; width: ${width}px';
    const edges = (element) => element.getBoundingClientRect();
    const cuts = [];
    for (const section of document.querySelectorAll('section')) {
      let pageTop = edges(section).top;
      for (const table of section.querySelectorAll('table:has(thead)'))
        for (const row of table.tBodies[0].rows) {
          if (edges(row).bottom - pageTop <= ${height}) continue;
          let first = row;
          while (first.previousElementSibling?.matches('.heading, :has(+ .subtotal, + .total)'))
            first = first.previousElementSibling;
          const title = table.previousElementSibling.matches('h2') ? table.previousElementSibling : table;
          const whole = !first.previousElementSibling;
          pageTop = whole ? edges(title).top : edges(first).top - edges(table.tHead).height;
          cuts.push({ table, first, before: whole && title });
        }
    }
    for (const { table, first, before } of cuts.reverse()) {
      const next = before || table.insertAdjacentElement('afterend', table.cloneNode());
      next.style.cssText = 'page-break-before: always; margin-top: 0';
      if (before) continue;
      const rows = [first];
      while (rows.at(-1).nextElementSibling) rows.push(rows.at(-1).nextElementSibling);
      next.append(table.tHead.cloneNode(true));
      next.createTBody().append(...rows);
    }
  });
</script>`;

export function pagedForWebKit({ html, widthMm, heightMm, marginMm }: Printable): string {
  const inside = (mm: number) => (mm - 2 * marginMm) * PIXELS_PER_MM;
  return html.replace(
    '<head>',
    `<head>${script(Math.floor(inside(widthMm)), Math.floor(inside(heightMm) * PAGE_FILL))}`,
  );
}
