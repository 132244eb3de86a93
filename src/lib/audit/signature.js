export const SIGNER_ROLES = ['auditor', 'customer'];
export const SIGNING_STATEMENT =
  'By signing, the auditor and the customer confirm that these answers and their evidence are a true record of this audit.';
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 260;
export const SIGNATURE_STROKE_WIDTH = 5;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;

function formatPoint({ x, y }) {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Returns SVG path data that curves through one stroke's points. */
export function buildStrokePath(points) {
  const start = `M${formatPoint(points[0])}`;
  const isDot = points.every(
    point => formatPoint(point) === formatPoint(points[0]),
  );
  // Some renderers skip a path of zero length, even with round caps.
  if (isDot) return `${start}h0.5`;

  const curves = points.slice(1, -1).map((point, index) => {
    const nextPoint = points[index + 2];
    const midpoint = {
      x: (point.x + nextPoint.x) / 2,
      y: (point.y + nextPoint.y) / 2,
    };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `${start}${curves.join('')}L${formatPoint(points.at(-1))}`;
}

export function buildSignatureSvg(pathData) {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${SIGNATURE_VIEW_BOX}">` +
    `<path d="${pathData}" fill="none" stroke="black" stroke-width="${SIGNATURE_STROKE_WIDTH}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>'
  );
}

export function isSignatureComplete({ pathData, printedName }) {
  return pathData !== '' && printedName.trim() !== '';
}

export function hasAnyStrokes(signatures) {
  return SIGNER_ROLES.some(role => signatures[role].pathData !== '');
}
