import escapeHtml from 'escape-html';

class Markup {
  constructor(html) {
    this.html = html;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === null || value === undefined || value === false
    ? ''
    : escapeHtml(value);
}

/** A template tag that escapes every value except the result of another tag. */
export function markup(strings, ...values) {
  return new Markup(
    strings.map((text, index) => text + renderValue(values[index])).join(''),
  );
}
