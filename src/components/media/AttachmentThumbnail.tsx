import { getAttachmentKind } from '@waypost/domain';
import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  useAttachmentUri,
  type DisplayedFile,
} from '../../hooks/useAttachmentUri';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface AttachmentThumbnailProps {
  attachment: DisplayedFile;
  /** Fills the width of its parent, and names a video or file. Otherwise it is as large as a touch target. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

function PhotoThumbnail({ attachment }: { attachment: DisplayedFile }) {
  const { uri } = useAttachmentUri(attachment, 'thumbnail');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return uri && uri !== failedUri ? (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Icon name="image-outline" size="lg" />
  );
}

function getFileIcon(mime: string) {
  if (getAttachmentKind(mime) === 'video') {
    return 'video-outline';
  }
  return mime === 'application/pdf' ? 'file-pdf-box' : 'file-document-outline';
}

/** Decorative: the control or text beside it carries the label. */
export function AttachmentThumbnail({
  attachment,
  isLarge,
  style,
}: AttachmentThumbnailProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, isLarge && styles.large, style]}
    >
      {getAttachmentKind(attachment.mime) === 'photo' ? (
        <PhotoThumbnail attachment={attachment} />
      ) : (
        <>
          <Icon
            name={getFileIcon(attachment.mime)}
            size="lg"
            color="textSecondary"
          />
          {isLarge && (
            <Text
              size="xs"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              hasOwnDirection
              style={styles.name}
            >
              {attachment.fileName}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, controlHeights, radii, spacing }) => ({
    thumbnail: {
      width: controlHeights.touchTarget,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
      overflow: 'hidden',
    },
    large: { width: '100%', paddingTop: spacing.md },
    name: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  }),
);
