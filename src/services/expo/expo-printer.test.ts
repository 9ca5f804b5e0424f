import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './expo-printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

test('returns the URI of the PDF', async () => {
  expect(await expoPrinter.printToPdf('<p>text</p>')).toBe('file:///cache/Print/1.pdf');
});

test('overrides the US Letter default with A4, 42 pt margins and unscaled text', async () => {
  await expoPrinter.printToPdf('<p>text</p>');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>text</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});
