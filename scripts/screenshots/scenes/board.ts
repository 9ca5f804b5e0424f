import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'no-records', url: '/?scenario=fresh' },
  { name: 'move-in-under-way', url: '/?scenario=moveIn' },
  { name: 'move-in-complete', url: '/?scenario=demo&selectedTimePoint=moveIn' },
  { name: 'before-move-out', url: '/?scenario=demo' },
  { name: 'after-billing', url: '/?scenario=demo&selectedTimePoint=postBilling' },
  { name: 'no-bill', url: '/?scenario=moveIn&selectedTimePoint=postBilling' },
  { name: 'crowded', url: '/?scenario=crowded' },
  { name: 'crowded-after-billing', url: '/?scenario=crowded&selectedTimePoint=postBilling' },
  { name: 'no-rooms', url: '/?scenario=noRooms' },
  {
    name: 'end',
    url: '/?scenario=fresh&selectedTimePoint=postBilling',
    steps: (page, t) =>
      page.getByRole('button', { name: t('roomManagement.title') }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'residence-sheet',
    url: '/?scenario=crowded',
    steps: (page, t) => page.getByRole('button', { name: t('board.switchResidence', { name: '' }) }).click(),
  },
];
