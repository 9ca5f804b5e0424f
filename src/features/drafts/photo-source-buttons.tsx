import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { radius, sizes, spacing, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';

/** `row` takes a row of the photo grid, `twoCells` and `oneCell` the rest of its last row. */
export type SourceButtonsLayout = 'row' | 'twoCells' | 'oneCell';

type PhotoSourceButtonsProps = {
  layout: SourceButtonsLayout;
  isDisabled: boolean;
  onTakePhoto(): void;
  onChoosePhotos(): void;
};

export function PhotoSourceButtons({
  layout,
  isDisabled,
  onTakePhoto,
  onChoosePhotos,
}: PhotoSourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isSmall = layout === 'oneCell';
  return (
    <View style={[styles.group, styles[layout]]}>
      <SourceButton
        icon={Camera}
        label={t('common.takePhoto')}
        isSmall={isSmall}
        isDisabled={isDisabled}
        onPress={onTakePhoto}
      />
      <SourceButton
        icon={Images}
        label={t('common.choosePhotos')}
        isSmall={isSmall}
        isDisabled={isDisabled}
        onPress={onChoosePhotos}
      />
    </View>
  );
}

type SourceButtonProps = {
  icon: LucideIcon;
  label: string;
  isSmall: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function SourceButton({ icon, label, isSmall, isDisabled, onPress }: SourceButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall ? styles.smallButton : styles.largeButton,
        { backgroundColor: colors.muted },
      ]}
    >
      <Icon icon={icon} size={isSmall ? 18 : 24} strokeWidth={1.75} />
      <AppText variant={isSmall ? 'chip' : 'label'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { width: '100%', flexDirection: 'row' },
  twoCells: { flex: 1, flexDirection: 'row' },
  oneCell: { flex: 1 },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  smallButton: { flexGrow: 1, minHeight: sizes.touchTarget, gap: 2 },
  largeButton: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
});
