import { printToFileAsync } from 'expo-print';

import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT, type Printer } from '../printer';

export const expoPrinter: Printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      width: PAGE_WIDTH_PT,
      height: PAGE_HEIGHT_PT,
      margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
      // Android's WebView otherwise scales the text by the system font size.
      textZoom: 100,
    });
    return uri;
  },
};
