import type { Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'unknown-route', url: '/unknown?scenario=fresh' }];
