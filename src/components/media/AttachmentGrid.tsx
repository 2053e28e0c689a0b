import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DisplayedFile } from '../../hooks/useAttachmentUri';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { AttachmentThumbnail } from './AttachmentThumbnail';

interface AttachmentGridProps {
  files: DisplayedFile[];
  onRemove?: (file: DisplayedFile) => void;
}

export function AttachmentGrid({ files, onRemove }: AttachmentGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openFile } = useOpenAttachment(files);
  if (files.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {files.map(file => (
        <View key={file.id ?? file.localPath} style={styles.cell}>
          <Touchable
            aria-label={t('reporting.files.open', { name: file.fileName })}
            onPress={() => openFile(file)}
          >
            <AttachmentThumbnail attachment={file} isLarge />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('reporting.files.remove', { name: file.fileName })}
              onPress={() => onRemove(file)}
              style={styles.removeTarget}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" size="sm" color="onOfflineBanner" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, controlHeights }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '25%', padding: spacing.xs },
    removeTarget: {
      position: 'absolute',
      top: 0,
      end: 0,
      width: controlHeights.touchTarget,
      height: controlHeights.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.sm,
    },
    removeCircle: {
      padding: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.offlineBanner,
    },
  }),
);
