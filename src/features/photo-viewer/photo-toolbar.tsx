import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ScreenFooter } from '@/components/screen-footer';
import { MAX_COMPACT_FONT_SCALE, sizes } from '@/components/theme';
import type { PhotoContent } from '@/domain/photo';
import { MarkerVisibilityButton } from '@/features/photo-zoom/marker-visibility-button';
import { getCaptureSourceLabel, getCaptureTimeLabel } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { toolbarStyles } from './toolbar-styles';
import type { Pager } from './use-pager';

type PhotoToolbarProps = {
  photo: PhotoContent;
  pager: Pager;
  isUnreadable: boolean;
  areMarkersVisible: boolean;
  onMarkerVisibilityChange(isVisible: boolean): void;
  onEditMarkers(): void;
};

export function PhotoToolbar({
  photo,
  pager,
  isUnreadable,
  areMarkersVisible,
  onMarkerVisibilityChange,
  onEditMarkers,
}: PhotoToolbarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pageIndex, pageCount, showPage } = pager;
  const hasMarkers = photo.markers.length > 0;

  return (
    <ScreenFooter>
      <View style={toolbarStyles.row}>
        {pageCount > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t('photoViewer.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        <View accessible style={toolbarStyles.fill}>
          <AppText variant="bodyStrong" isCentered isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {getCaptureTimeLabel(t, photo.takenAt, language)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {getCaptureSourceLabel(t, photo)}
          </AppText>
        </View>
        {pageCount > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t('photoViewer.next')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        )}
      </View>
      <View style={toolbarStyles.row}>
        {isUnreadable ? (
          <AppText variant="caption" color="textSecondary" isCentered style={toolbarStyles.fill}>
            {t('photoViewer.unreadableHint')}
          </AppText>
        ) : (
          <>
            {hasMarkers && (
              <MarkerVisibilityButton
                isVisible={areMarkersVisible}
                size={sizes.button}
                onChange={onMarkerVisibilityChange}
              />
            )}
            <Button
              label={t(hasMarkers ? 'photoViewer.editMarkers' : 'photoViewer.startMarking')}
              icon={CircleDashed}
              variant="secondary"
              onPress={onEditMarkers}
              style={toolbarStyles.fill}
            />
          </>
        )}
      </View>
    </ScreenFooter>
  );
}
