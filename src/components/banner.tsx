import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';

type BannerProps = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** `error` is tinted and announced, `notice` is announced, `suggestion` is neither. */
  type?: 'error' | 'notice' | 'suggestion';
  actions?: readonly { label: string; onPress(): void }[];
  onDismiss?(): void;
};

export function Banner({
  title,
  message,
  icon = CircleAlert,
  type = 'notice',
  actions = [],
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const isError = type === 'error';
  useAnnouncement(type === 'suggestion' ? null : [title, message].filter(Boolean).join('\n'));
  return (
    <Card background={isError ? 'dangerTint' : 'surface'} style={styles.banner}>
      <Icon icon={icon} color={isError ? 'danger' : 'text'} size={22} />
      <View style={styles.content}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="bodyStrong"
          color={isError ? 'danger' : 'text'}
          style={onDismiss && styles.dismissibleTitle}
        >
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={isError ? 'text' : 'textSecondary'}>
            {message}
          </AppText>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant={isError ? 'primary' : 'secondary'} isCompact />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          background="transparent"
          color="textSecondary"
          size={32}
          style={styles.dismissButton}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  // Only the title leaves space for the button, so that the message keeps the full width.
  dismissibleTitle: { paddingRight: spacing.xl + spacing.xs },
  dismissButton: { position: 'absolute', top: 10, right: 10 },
});
