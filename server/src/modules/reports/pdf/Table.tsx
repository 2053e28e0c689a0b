import { View } from '@react-pdf/renderer';
import { Label, Row } from './primitives';
import { palette, RULE, spacing } from './theme';

const VALUE_COLUMN_WIDTH = 72;
const MAX_UNBROKEN_ROW_COUNT = 8;

interface TableRowProps {
  label: string;
  values: string[];
  isHeader?: boolean;
}

/** The last value is the row's result, and is emphasised. */
function TableRow({ label, values, isHeader }: TableRowProps) {
  const variant = isHeader ? 'caption' : 'body';
  return (
    <Row
      wrap={false}
      style={{
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.sm,
        borderBottom: RULE,
        backgroundColor: isHeader ? palette.background : undefined,
      }}
    >
      <Label variant={variant} style={{ flex: 1 }}>
        {label}
      </Label>
      {values.map((value, index) => (
        <Label
          key={index}
          align="end"
          variant={
            !isHeader && index === values.length - 1 ? 'strong' : variant
          }
          style={{ width: VALUE_COLUMN_WIDTH }}
        >
          {value}
        </Label>
      ))}
    </Row>
  );
}

/** A short table stays on one page. A long one continues on the next. */
export function Table({
  header,
  rows,
}: {
  header: TableRowProps;
  rows: TableRowProps[];
}) {
  const elements = rows.map((row, index) => <TableRow key={index} {...row} />);
  return (
    <>
      <View wrap={false}>
        <TableRow {...header} isHeader />
        {elements.slice(0, MAX_UNBROKEN_ROW_COUNT)}
      </View>
      {elements.slice(MAX_UNBROKEN_ROW_COUNT)}
    </>
  );
}
