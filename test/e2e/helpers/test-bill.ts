import type { Page } from '@playwright/test';

import type { TapCounter } from './fixtures';

type TestBillLine = {
  item: string;
  amountText: string;
  /** Omitted for Whole home. */
  room?: string;
  isFreeText?: boolean;
  /** Links the first record that the line offers. */
  isLinked?: boolean;
};

/** The total is ¥146,300. */
const TEST_BILL_LINES: TestBillLine[] = [
  { item: 'House cleaning', amountText: '35000' },
  { item: 'Air conditioner cleaning', amountText: '12000', room: 'Living room', isLinked: true },
  { item: 'Wallpaper', amountText: '21600', room: 'Living room', isLinked: true },
  { item: 'Wallpaper', amountText: '14400', room: 'Bedroom' },
  { item: 'Flooring repair', amountText: '18000', room: 'Living room', isLinked: true },
  { item: 'Vinyl floor', amountText: '9000', room: 'Washroom' },
  { item: '浴室カビ除去', amountText: '8000', room: 'Bathroom', isFreeText: true, isLinked: true },
  { item: 'Key exchange', amountText: '15000' },
  { item: 'Consumption tax', amountText: '13300' },
];

/** Types only into the field that has the focus, so every change of field costs a counted tap. */
export async function enterTestBillLines(page: Page, { tap }: TapCounter): Promise<void> {
  for (const { item, amountText, room, isFreeText, isLinked } of TEST_BILL_LINES) {
    await tap(page.getByRole('button', { name: isFreeText ? 'Other item' : `Add ${item}` }));
    if (isFreeText) {
      await page.keyboard.insertText(item);
      await tap(page.getByRole('textbox', { name: 'Amount' }));
    }
    await page.keyboard.type(amountText);
    if (room) await tap(page.getByRole('radio', { name: room }));
    if (isLinked) await tap(page.getByRole('checkbox').first());
  }
}
