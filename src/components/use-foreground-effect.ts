import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `callback` on mount and whenever the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    runCallback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runCallback();
    });
    return () => subscription.remove();
  }, []);
}
