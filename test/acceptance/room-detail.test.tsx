import { fireEvent, screen, within } from 'expo-router/testing-library';

import { addRecord } from '../helpers/builders';
import { renderApp } from '../helpers/render-app';
import { createResidenceFixture } from '../helpers/residence-fixture';

test('check 4: Kitchen shows its Move-in and Before move-out records side by side under their time points', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen, { symptom: 'scratch' });
  addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', symptom: 'dirt' });
  await renderApp({ device });

  fireEvent.press(await screen.findByRole('button', { name: /^Kitchen/ }));

  const row = await screen.findByTestId('unlinked-row');
  expect(row).toHaveStyle({ flexDirection: 'row' });
  const columnContents = within(row)
    .getAllByTestId('unlinked-column')
    .map((column) => within(column).queryByText(/Scratch|Dirt/)?.props.children);
  expect(columnContents).toEqual(['Scratch', 'Dirt', undefined]);
  const columnHeadings = screen.getAllByRole('heading', { name: /, \d records?$/ });
  expect(columnHeadings.map((heading) => heading.props['aria-label'])).toEqual([
    'Move-in, 1 record',
    'Before move-out, 1 record',
    'After billing, 0 records',
  ]);
});
