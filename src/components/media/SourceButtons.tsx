import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import type { MediaSource } from '../../services/mediaPicker';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PickProblemNotice } from './PickProblemNotice';

const SOURCE_ICONS = {
  photo: 'camera-outline',
  video: 'video-outline',
  gallery: 'image-multiple-outline',
  file: 'paperclip',
} as const;
const ALL_SOURCES: MediaSource[] = ['photo', 'video', 'gallery', 'file'];
const PHOTO_SOURCES: MediaSource[] = ['photo', 'gallery'];

interface SourceButtonsProps {
  picker: AttachmentPicker;
  fieldKey: string;
  maxCount: number;
  isPhotoOnly?: boolean;
}

/** One button per source, and what went wrong with this field's last pick. */
export function SourceButtons({
  picker,
  fieldKey,
  maxCount,
  isPhotoOnly = false,
}: SourceButtonsProps) {
  const { t } = useTranslation();
  const { iconSizes, controlHeights, spacing } = useTheme();
  // With large text the buttons wrap to a second row.
  const flexBasis =
    (controlHeights.button + spacing.lg) * useWindowDimensions().fontScale;
  const styles = useStyles();
  const lastPick =
    picker.lastPick?.fieldKey === fieldKey ? picker.lastPick : undefined;
  return (
    <>
      <View style={styles.row}>
        {(isPhotoOnly ? PHOTO_SOURCES : ALL_SOURCES).map(source => (
          <Touchable
            key={source}
            aria-label={t(`reporting.sources.${source}`)}
            disabled={picker.isPicking}
            onPress={() =>
              picker.pickFiles({
                fieldKey,
                request: { source, maxCount, isPhotoOnly },
              })
            }
            style={[styles.button, { flexBasis }]}
          >
            {lastPick?.isPending && lastPick.request.source === source ? (
              <Spinner size={iconSizes.lg} />
            ) : (
              <Icon name={SOURCE_ICONS[source]} size="lg" color="info" />
            )}
            <Text size="sm" weight="semibold" color="info" isCentered>
              {t(`reporting.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {lastPick?.problems.map((problem, index) => (
        <PickProblemNotice
          key={index}
          problem={problem}
          onAcceptLowStorage={() =>
            picker.pickFiles({
              fieldKey,
              request: { ...lastPick.request, isLowStorageAccepted: true },
            })
          }
        />
      ))}
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));
