import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../../theme/createStyleHook';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card without padding whose children are separated by lines. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, borderWidths }) => ({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: borderWidths.thin,
      borderRadius: radii.card,
      overflow: 'hidden',
    },
    padded: { padding: spacing.lg, gap: spacing.md },
  }),
);
