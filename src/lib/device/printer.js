import { printToFileAsync } from 'expo-print';

export const printer = {
  /** Resolves with the cache URI of the PDF. Dimensions are in points. */
  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only: Android takes its margins from the CSS @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only: otherwise the phone's font size setting scales the report.
      textZoom: 100,
    });
    return uri;
  },
};
