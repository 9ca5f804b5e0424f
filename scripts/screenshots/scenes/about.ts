import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'advice', url: '/advice?scenario=demo' },
  { name: 'privacy-policy', url: '/privacy-policy?scenario=demo' },
  { name: 'disclaimer', url: '/disclaimer?scenario=demo' },
];
