import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toaster } from '../user-interface';

const PRESET_BY_TYPE = { success: 'done', error: 'error', info: 'none' } as const;
const DURATION_SECONDS_BY_TYPE = { success: 2, error: 4, info: 3 };

export const expoToaster: Toaster = {
  showToast(title, type) {
    toast({ title, preset: PRESET_BY_TYPE[type], duration: DURATION_SECONDS_BY_TYPE[type] });
    // TalkBack reads a system toast by itself. `queue` keeps a screen change from interrupting VoiceOver.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  },
};
