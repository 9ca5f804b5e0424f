import * as textField from '@/components/text-field';
import * as touchable from '@/components/touchable';
import * as photoImage from '@/features/photo-display/photo-image';

import { addRecord } from '../../../test/helpers/builders';
import { getEditRecordUrl, typeText } from '../../../test/helpers/draft-forms';
import { renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture } from '../../../test/helpers/residence-fixture';

test('a keystroke in the memo re-renders no photo, no control and no other text field', async () => {
  const spies = {
    photo: jest.spyOn(photoImage, 'PhotoImage'),
    control: jest.spyOn(touchable, 'Touchable'),
    textField: jest.spyOn(textField, 'TextField'),
  };
  const { device, services, rooms } = await createResidenceFixture();
  const record = addRecord(services, rooms.kitchen, { timePoint: 'postBilling', photos: [{}, {}] });
  await renderApp({ device, url: getEditRecordUrl(record) });
  for (const spy of Object.values(spies)) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  await typeText('Memo', 'a');
  await typeText('Memo', 'ab');

  expect(spies.photo).not.toHaveBeenCalled();
  expect(spies.control).not.toHaveBeenCalled();
  expect(new Set(spies.textField.mock.calls.map(([props]) => props.label))).toEqual(new Set(['Memo']));
});
