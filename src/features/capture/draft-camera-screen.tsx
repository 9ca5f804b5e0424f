import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { navigateBack } from '@/components/navigate-back';
import { MAX_COMPACT_FONT_SCALE } from '@/components/theme';
import { getDraft } from '@/database/drafts';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';

import { CameraFrame } from './camera-frame';
import { useShutter } from './use-shutter';

type DraftCameraParameters = { draftKey?: string; maxPhotoCount?: string; title?: string; subtitle?: string };

/** Adds up to `maxPhotoCount` shots to a stored draft. */
export function DraftCameraScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    draftKey = '',
    maxPhotoCount,
    title = '',
    subtitle = '',
  } = useLocalSearchParams<DraftCameraParameters>();
  const draft = useDatabaseQuery(['cameraDraft', draftKey], ({ database }) => getDraft(database, draftKey));
  const shutter = useShutter();
  if (draft === null) return <NotFoundScreen />;

  const remainingCount = Number(maxPhotoCount) - shutter.shots.length;
  const hasCapacity = remainingCount > 0;
  return (
    <CameraFrame
      heading={{ title, subtitle }}
      shutter={shutter}
      isShutterDisabled={!hasCapacity}
      notice={
        !hasCapacity && (
          <Banner
            icon={Images}
            title={t('capture.draft.limit.title')}
            message={t('capture.draft.limit.message')}
          />
        )
      }
      controls={
        hasCapacity && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            isNumeric
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('capture.draft.capacity', { count: remainingCount })}
          </AppText>
        )
      }
      onShutter={(camera) =>
        shutter.takeShot(camera, { type: 'draft', residenceId: draft.residenceId, draftKey })
      }
      onUndo={shutter.undoShot}
      onClose={navigateBack}
    />
  );
}
