import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title, `page` a back arrow and `form` a close button. */
  variant?: 'tab' | 'page' | 'form';
  trailing?: ReactNode;
  /** Shown under the title, above the border. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  variant = 'page',
  trailing,
  children,
}: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isTab = variant === 'tab';
  return (
    <View style={styles.bar}>
      <View style={[styles.row, isTab && styles.tabRow]}>
        {variant === 'page' && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        {variant === 'form' && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.texts}>
          <Text
            role="heading"
            size={isTab ? 'xxl' : 'lg'}
            weight={isTab ? 'bold' : 'semibold'}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text size="sm" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, borderWidths, controlHeights }) => ({
    bar: {
      backgroundColor: colors.surface,
      borderBottomWidth: borderWidths.thin,
      borderBottomColor: colors.border,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: controlHeights.button + spacing.sm,
      paddingStart: spacing.sm,
      paddingEnd: spacing.md,
    },
    tabRow: { paddingStart: spacing.lg },
    texts: { flex: 1 },
  }),
);
