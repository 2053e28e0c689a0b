import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a character count. */
  detail?: string;
  error?: string;
  /** For a label that a coordinator wrote. */
  hasOwnDirection?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" color="error" />
      <Text color="error" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** A label, an input and the input's error. */
export function Field({
  label,
  detail,
  error,
  hasOwnDirection,
  children,
}: FieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text
          weight="semibold"
          color="textSecondary"
          hasOwnDirection={hasOwnDirection}
          style={styles.text}
        >
          {label}
        </Text>
        {detail ? (
          <Text size="sm" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
