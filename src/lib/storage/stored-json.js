/** Returns null unless `json` parses to a value that passes `hasValidShape`. */
export function parseStoredJson(json, hasValidShape) {
  try {
    const value = JSON.parse(json);
    return hasValidShape(value) ? value : null;
  } catch {
    return null;
  }
}
