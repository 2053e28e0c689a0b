import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './imports.module.css';

interface ReportTableProps {
  label: string;
  headers: string[];
  rows: ReactNode[][];
}

export function ReportTable({ label, headers, rows }: ReportTableProps) {
  return (
    <div
      className={classes.tableFrame}
      role="region"
      aria-label={label}
      tabIndex={0}
    >
      <Table stickyHeader horizontalSpacing="md" verticalSpacing="sm">
        <Table.Thead>
          <Table.Tr>
            {headers.map(header => (
              <Table.Th key={header}>{header}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((cells, rowIndex) => (
            <Table.Tr key={rowIndex}>
              {cells.map((cell, columnIndex) => (
                <Table.Td key={columnIndex}>{cell}</Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

/** Shows text from the file on one line, in its own direction. */
export function CellText({ children }: { children: string }) {
  return (
    <bdi className={classes.cellText} title={children}>
      {children || '–'}
    </bdi>
  );
}
