/**
 * Splits a laid-out document of tables into pages, and returns each page's
 * elements. No row is split, and a table's head repeats on each of its pages.
 */
export function paginateTables(body, pageHeightPx) {
  const getStyle = element =>
    body.ownerDocument.defaultView.getComputedStyle(element);
  const getHeight = element => element?.getBoundingClientRect().height ?? 0;
  const pages = [[]];
  let usedHeight = 0;

  function breakPageUnlessFits(height) {
    if (usedHeight === 0 || usedHeight + height <= pageHeightPx) return false;
    pages.push([]);
    usedHeight = 0;
    return true;
  }

  function addEmptyTable(table) {
    const emptyTable = table.cloneNode(false);
    for (const child of table.children)
      emptyTable.append(child.cloneNode(child.tagName !== 'TBODY'));
    pages.at(-1).push(emptyTable);
    usedHeight += getHeight(table.tHead);
    return emptyTable.tBodies[0];
  }

  for (const table of body.children) {
    if (getStyle(table).breakInside === 'avoid')
      breakPageUnlessFits(getHeight(table));
    let tableBody = null;
    for (const row of table.tBodies[0].rows) {
      const headHeight = tableBody ? 0 : getHeight(table.tHead);
      const nextRowHeight =
        getStyle(row).breakAfter === 'avoid'
          ? getHeight(row.nextElementSibling)
          : 0;
      const hasNewPage = breakPageUnlessFits(
        headHeight + getHeight(row) + nextRowHeight,
      );
      if (hasNewPage || !tableBody) tableBody = addEmptyTable(table);
      tableBody.append(row.cloneNode(true));
      usedHeight += getHeight(row);
    }
    usedHeight += parseFloat(getStyle(table).marginBottom);
  }
  return pages;
}
