import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconCircle } from '@/components/icon-circle';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

type TaskHeadingProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** `success` inverts the icon. Both `success` and `outcome` are announced. */
  type?: 'introduction' | 'outcome' | 'success';
};

/** The centred icon, title and message at the top of a backup, restore or recovery step. */
export function TaskHeading({ icon, title, message, type = 'introduction' }: TaskHeadingProps): ReactElement {
  useAnnouncement(type === 'introduction' ? null : title);
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} isInverted={type === 'success'} />
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
