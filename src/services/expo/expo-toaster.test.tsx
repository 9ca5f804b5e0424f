import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { expoToaster } from './expo-toaster';

jest.mock('burnt', () => ({ toast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('shows the text as the title, which is all that Android displays', () => {
  expoToaster.showToast('Could not save', 'error');
  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Could not save', preset: 'error' }));
});

test('announces the title on iOS only, because TalkBack reads system toasts', () => {
  expoToaster.showToast('Saved', 'success');
  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
  expect(announcements.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['Saved'] : []);
});
