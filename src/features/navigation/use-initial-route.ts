import type { Href } from 'expo-router';

import { useActiveResidence } from '@/features/data/use-active-residence';

import { routes } from './routes';

/** The route at the bottom of the stack: the Board, or Onboarding while no residence exists. */
export function useInitialRoute(): Href {
  return useActiveResidence() === null ? routes.onboarding() : routes.board();
}
