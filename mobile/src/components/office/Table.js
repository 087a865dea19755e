import { useState } from 'react';
import { Box, Button, Section, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { openChild } from './navigation';

/** A cell's main line, with lesser lines under it. */
export function Lines({ main, under = [], className }) {
  return (
    <Box className="py-2">
      <Text variant="strong" className={className}>
        {main}
      </Text>
      {under.filter(Boolean).map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
    </Box>
  );
}

const ChildLink = ({ child: { childId, name } }) => (
  <Touchable role="link" className="justify-center py-2" onPress={() => openChild(childId)}>
    <Text variant="strong" className="text-indigo-700">
      {name}
    </Text>
  </Touchable>
);

/** The columns that say who a row is about. `childOf(row)` finds the child, if the row is not one. */
export const childColumns = (t, childOf = (row) => row) => [
  { title: t('office.child'), width: '22%', cell: (row) => <ChildLink child={childOf(row)} /> },
  { title: t('office.homeroom'), width: '14%', cell: (row) => childOf(row).homeroom },
];

const content = (value) =>
  typeof value === 'string' ? <Text className="inline-block py-2">{value}</Text> : value;

/** `columns` are `{title, width, cell(row)}`. Past `most` rows, the rest are drawn on request. */
export function Table({ label, columns, rows, keyOf = (row) => row.childId, most = 50 }) {
  const { t } = useText();
  const [all, setAll] = useState(false);
  const shown = all ? rows : rows.slice(0, most);
  return (
    <Box className="overflow-x-auto rounded-2xl border border-gray-200 bg-white">
      <table aria-label={label} className="w-full min-w-[640px] border-collapse">
        <thead>
          <tr>
            {columns.map(({ title, width }) => (
              <th key={title} scope="col" style={{ width }} className="px-4 py-2 text-left">
                <Text variant="caption">{title}</Text>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {shown.map((row, index) => (
            <tr key={keyOf(row, index)} className="border-0 border-t border-solid border-gray-200">
              {columns.map(({ title, cell }) => (
                <td key={title} className="px-4 py-0 [overflow-wrap:anywhere]">
                  {content(cell(row))}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      {shown.length < rows.length && (
        <Button
          small
          variant="ghost"
          className="rounded-none border-t border-gray-200"
          title={t('office.showAll', { count: rows.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Box>
  );
}

/** A table under its counted title, with any children between them. With no rows it says `empty`, or is left out. */
export function TableSection({ title, subtitle, empty, children, ...table }) {
  if (!table.rows.length && !empty) return null;
  return (
    <Section title={`${title} (${table.rows.length})`} subtitle={subtitle}>
      {children}
      {table.rows.length ? <Table label={title} {...table} /> : <Text>{empty}</Text>}
    </Section>
  );
}

/** A button in a row. `about` names the row, since every row has the same `title`. */
export const RowButton = ({ title, about, ...props }) => (
  <Button
    small
    variant="ghost"
    className="-ml-3"
    title={title}
    aria-label={`${title}: ${about}`}
    {...props}
  />
);

export const byPlace = (_row, index) => index;
