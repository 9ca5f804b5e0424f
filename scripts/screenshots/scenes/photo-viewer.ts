import type { Scene } from '../scene';

const FLOOR_URL = '/photo-viewer?photoIds=floor-in-1,floor-out-1,door-out-1&photoId=floor-in-1';

export const scenes: Scene[] = [
  { name: 'typical', url: `${FLOOR_URL}&scenario=demo` },
  { name: 'portrait', url: '/photo-viewer?photoIds=door-out-1&scenario=demo' },
  {
    name: 'zoomed',
    url: `${FLOOR_URL}&scenario=demo`,
    steps: (page, t) => page.getByRole('button', { name: t('photoViewer.zoomIn') }).click(),
  },
  {
    name: 'markers',
    url: `${FLOOR_URL}&scenario=demo`,
    steps: (page, t) => page.getByRole('button', { name: t('photoViewer.editMarkers') }).click(),
  },
  {
    name: 'first-marker',
    url: '/photo-viewer?photoIds=living-in-1&scenario=demo',
    steps: (page, t) => page.getByRole('button', { name: t('photoViewer.startMarking') }).click(),
  },
  { name: 'unreadable', url: `${FLOOR_URL}&scenario=faulty` },
];
