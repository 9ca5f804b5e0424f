import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from './theme';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** `back` for a pushed screen, `close` for a task that slides up. */
  exitType?: 'back' | 'close';
  onExit?(): void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  exitType = 'back',
  onExit = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exitType === 'back' ? ChevronLeft : X}
        label={t(`common.${exitType}`)}
        onPress={onExit}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The large title of a tab. `children` are icon buttons at the trailing edge. */
export function TabHeader({ title, children }: { title: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
