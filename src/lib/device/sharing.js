import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Also resolves when the user closes the sheet without sharing. */
  sharePdf: uri =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
