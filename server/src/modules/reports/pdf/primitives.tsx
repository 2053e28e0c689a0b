import { Text, View, type ViewProps } from '@react-pdf/renderer';
import type { PropsWithChildren, ReactNode } from 'react';
import { useReportTools } from './reportContext';
import {
  accents,
  BAR_HEIGHT,
  palette,
  RULE,
  spacing,
  TEXT_STYLES,
} from './theme';

const RIGHT_TO_LEFT_START = /^\P{Letter}*(?=\p{Letter})\p{Script=Arabic}/u;
/** About one line. Aligned to its own side, it would stand apart from its heading. */
const MAX_SHORT_PARAGRAPH_LENGTH = 110;

export type Style = Exclude<ViewProps['style'], unknown[] | undefined>;

interface LabelProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `auto` aligns by the text's own direction, the others by the page's. */
  align?: 'start' | 'end' | 'center' | 'auto';
  style?: Style;
  children: string;
}

/** One paragraph. Its first letter sets its direction, so users' text may be in any script. */
export function Label({
  variant = 'body',
  align = 'start',
  style = {},
  children,
}: LabelProps) {
  const { isRightToLeft, toPrintableText } = useReportTools();
  const isTextRightToLeft = RIGHT_TO_LEFT_START.test(children);
  const textAlign = (
    {
      start: isRightToLeft ? 'right' : 'left',
      end: isRightToLeft ? 'left' : 'right',
      auto: isTextRightToLeft ? 'right' : 'left',
      center: 'center',
    } as const
  )[align];
  return (
    <Text
      style={{
        ...TEXT_STYLES[variant],
        direction: isTextRightToLeft ? 'rtl' : 'ltr',
        textAlign,
        ...style,
      }}
    >
      {toPrintableText(children)}
    </Text>
  );
}

export function Paragraphs({ text }: { text: string }) {
  return text
    .split(/[\r\n]+/)
    .filter(line => line.trim())
    .map((line, index) => (
      <Label
        key={index}
        align={line.length > MAX_SHORT_PARAGRAPH_LENGTH ? 'auto' : 'start'}
        style={{ marginBottom: spacing.xs }}
      >
        {line}
      </Label>
    ));
}

/** Lays out its children in reading order. */
export function Row({
  style,
  ...props
}: PropsWithChildren<Omit<ViewProps, 'style'> & { style?: Style }>) {
  const { isRightToLeft } = useReportTools();
  return (
    <View
      {...props}
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        gap: spacing.md,
        ...style,
      }}
    />
  );
}

export function ProgressBar({
  percent,
  color = accents.info.accent,
}: {
  percent: number;
  color?: string;
}) {
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <Row style={{ ...shape, backgroundColor: palette.surfaceVariant }}>
      {percent > 0 && (
        <View
          style={{ ...shape, width: `${percent}%`, backgroundColor: color }}
        />
      )}
    </Row>
  );
}

interface SectionProps {
  title: string;
  note?: string;
  /** Stays on the page of the title. */
  lead?: ReactNode;
  /** The title moves to the next page when less than this fits below it. */
  minHeightAfter?: number;
  children?: ReactNode;
}

export function Section({
  title,
  note,
  lead,
  minHeightAfter,
  children,
}: SectionProps) {
  return (
    <>
      <View
        wrap={false}
        minPresenceAhead={minHeightAfter}
        style={{ marginTop: spacing.lg }}
      >
        <Row
          style={{
            justifyContent: 'space-between',
            alignItems: 'flex-end',
            borderBottom: RULE,
            paddingBottom: spacing.xs,
            marginBottom: spacing.md,
          }}
        >
          <Label variant="heading">{title}</Label>
          {note && <Label variant="caption">{note}</Label>}
        </Row>
        {lead}
      </View>
      {children}
    </>
  );
}
