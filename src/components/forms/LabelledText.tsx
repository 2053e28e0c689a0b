import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../ui/Text';

interface LabelledTextProps {
  label: string;
  text?: string;
  isMuted?: boolean;
  children?: ReactNode;
}

/** A read-only row of a `ListCard`. Its text can be copied. */
export function LabelledText({
  label,
  text,
  isMuted,
  children,
}: LabelledTextProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text size="sm" weight="medium" color="textMuted" hasOwnDirection>
        {label}
      </Text>
      {text ? (
        <Text
          size="lg"
          color={isMuted ? 'textMuted' : 'text'}
          selectable
          hasOwnDirection
        >
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
