import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { TimePoint } from '@/domain/time-point';

/** At a font scale of 1. */
export const CAMERA_HEADER_HEIGHT = 62;

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

export type CameraHeading = {
  residenceName?: string;
  title: string;
  subtitle: string;
  /** Colours the subtitle. */
  timePoint?: TimePoint;
  /** Makes the heading a button. */
  onChangeRoom?(): void;
};

type CameraHeaderProps = {
  heading: CameraHeading;
  isTorchOn: boolean;
  isTorchDisabled: boolean;
  onToggleTorch(): void;
  onClose(): void;
};

export function CameraHeader(props: CameraHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { residenceName, title, subtitle, timePoint, onChangeRoom } = props.heading;
  const description = [title, residenceName, subtitle].filter(Boolean).join(t('common.listSeparator'));
  const lines = (
    <>
      {residenceName !== undefined && (
        <AppText {...SINGLE_LINE} variant="chip" color="textSecondary" style={styles.secondaryLine}>
          {residenceName}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText {...SINGLE_LINE} variant="heading" style={styles.title}>
          {title}
        </AppText>
        {onChangeRoom && <Icon icon={ChevronDown} size={16} />}
      </View>
      <AppText
        {...SINGLE_LINE}
        variant="chip"
        color={timePoint ?? 'textSecondary'}
        isNumeric
        style={styles.secondaryLine}
      >
        {subtitle}
      </AppText>
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={props.onClose} />
      {onChangeRoom ? (
        <Touchable
          aria-label={t('capture.changeRoom', { description })}
          onPress={onChangeRoom}
          style={styles.lines}
        >
          {lines}
        </Touchable>
      ) : (
        <View accessible role="heading" aria-label={description} style={styles.lines}>
          {lines}
        </View>
      )}
      <IconButton
        icon={Flashlight}
        label={t('capture.torch')}
        isOn={props.isTorchOn}
        isDisabled={props.isTorchDisabled}
        onPress={props.onToggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CAMERA_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  lines: { flex: 1, alignItems: 'center' },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  secondaryLine: { maxWidth: '100%', fontWeight: '500' },
});
