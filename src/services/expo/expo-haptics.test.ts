import { expoHaptics } from './expo-haptics';

const mockPlayedFeedback: string[] = [];

// Every call rejects, as on a device with no vibrator. An unhandled rejection would fail the test run.
async function mockPlayFeedback(feedback: string): Promise<void> {
  mockPlayedFeedback.push(feedback);
  throw new Error('Haptics are unavailable');
}

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  impactAsync: (style: string) => mockPlayFeedback(`impact ${style}`),
  notificationAsync: (type: string) => mockPlayFeedback(`notification ${type}`),
  selectionAsync: () => mockPlayFeedback('selection'),
}));

test.each([
  ['shutter', 'impact medium'],
  ['selection', 'selection'],
  ['success', 'notification success'],
  ['error', 'notification error'],
] as const)('the %s haptic plays %s', (type, expectedFeedback) => {
  expoHaptics.playHaptic(type);
  expect(mockPlayedFeedback.at(-1)).toBe(expectedFeedback);
});
