import type { LucideIcon } from 'lucide-react-native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { radius, useColors } from '@/components/theme';

import { PhotoImage, type DisplayedPhoto } from './photo-image';

type ThumbnailProps = { photo: DisplayedPhoto | null | undefined; size: number; fallbackIcon?: LucideIcon };

/** The small square at the start of a row: a photo, or an icon when there is none. */
export function Thumbnail({ photo, size, fallbackIcon = NotebookPen }: ThumbnailProps): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: Math.min(radius.thumbnail, size / 4) };
  if (photo) return <PhotoImage photo={photo} isCompact style={shape} />;
  return (
    <View style={[styles.fallback, shape, { backgroundColor: colors.muted }]}>
      <Icon icon={fallbackIcon} color="textSecondary" size={Math.min(22, size / 2)} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({ fallback: { alignItems: 'center', justifyContent: 'center' } });
