import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import {
  useAttachmentUri,
  type DisplayedFile,
} from '../../hooks/useAttachmentUri';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import type { StackScreenProps } from '../routeTypes';

interface PhotoPageProps {
  photo: DisplayedFile;
  onSwipe: (direction: 'left' | 'right') => void;
}

function PhotoPage({ photo, onSwipe }: PhotoPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, isLoading, retry } = useAttachmentUri(photo, 'original');
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isLoading) {
    return (
      <Spinner
        size="large"
        aria-label={t('reporting.files.downloading')}
        style={styles.canvas}
      />
    );
  }
  if (uri && !isUnreadable) {
    return (
      <View style={styles.canvas}>
        <ZoomablePhoto
          uri={uri}
          label={photo.fileName}
          onSwipe={onSwipe}
          onError={() => setIsUnreadable(true)}
        />
      </View>
    );
  }
  const isDownloadable = !isUnreadable && Boolean(photo.remoteKey);
  const hint = isUnreadable
    ? t('reporting.pickProblems.file_unreadable', { name: photo.fileName })
    : t('reporting.files.notUploadedHint');
  return (
    <ScrollContent>
      <EmptyState
        icon="image-off-outline"
        title={t('reporting.viewer.unavailable')}
        message={isDownloadable ? t('reporting.files.downloadFailed') : hint}
        action={
          isDownloadable
            ? { label: t('common.retry'), icon: 'refresh', onPress: retry }
            : undefined
        }
      />
    </ScrollContent>
  );
}

export function PhotoViewerScreen({ route }: StackScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isRightToLeft } = useTheme();
  const styles = useStyles();
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const forwardDirection = isRightToLeft ? 'right' : 'left';
  const moveIndex = (step: number) =>
    setIndex((index + step + photos.length) % photos.length);

  return (
    <Screen
      header={
        <TopBar
          variant="form"
          title={t('reporting.sources.photo')}
          subtitle={photo?.fileName}
        />
      }
      footer={
        photos.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('reporting.viewer.previous')}
              onPress={() => moveIndex(-1)}
            />
            <Text weight="medium" aria-live="polite">
              {t('reporting.position', {
                position: formatNumber(index + 1),
                total: formatNumber(photos.length),
              })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('reporting.viewer.next')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )
      }
    >
      {photo && (
        <PhotoPage
          key={index}
          photo={photo}
          onSwipe={direction =>
            moveIndex(direction === forwardDirection ? 1 : -1)
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.onAccent },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
