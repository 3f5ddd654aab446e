import type { Choices, ColumnSummary, TableSummary } from '@health/files/import/report';
import { type Role, roles } from '@health/files/import/vocabulary/roles';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { OptionList } from './OptionList';
import { ShortList } from './ShortList';
import { getBaseName } from './wording';

interface Props {
  tables: readonly TableSummary[];
  onAssign: (roles: Choices['roles']) => void;
}

const MAX_EXAMPLE_LENGTH = 40;
const MAX_LISTED_HEADINGS = 3;

const roleChoices = (Object.keys(roles) as Role[]).map((value) => ({ value, label: roles[value].label }));

function describeColumns({ columns }: TableSummary): string {
  const ignoredHeadings = columns.filter(({ role }) => role === 'ignored').map(({ heading }) => heading);
  const roleLabels = columns.filter(({ role }) => role !== 'ignored').map(({ role }) => roles[role].label);
  if (roleLabels.length === 0) return 'None in use';

  const lines = [[...new Set(roleLabels)].join(', ')];
  if (ignoredHeadings.length > MAX_LISTED_HEADINGS) lines.push(`Not used: ${ignoredHeadings.length} columns`);
  else if (ignoredHeadings.length > 0) lines.push(`Not used: ${ignoredHeadings.join(', ')}`);
  return lines.join('\n');
}

function ColumnsSheet({
  table,
  onAssign,
  onClose,
}: Pick<Props, 'onAssign'> & { table: TableSummary; onClose: () => void }): ReactNode {
  const [column, setColumn] = useState<ColumnSummary>();

  function assignRole(id: string, role: Role): void {
    onAssign({ [id]: role });
    setColumn(undefined);
  }

  function ignoreTable(): void {
    onAssign(Object.fromEntries(table.columns.map(({ id }) => [id, 'ignored'])));
    onClose();
  }

  if (column)
    return (
      <Sheet title={`What is in “${column.heading}”?`} onClose={() => setColumn(undefined)}>
        <Card>
          <OptionList
            label={column.heading}
            choices={roleChoices}
            value={column.role}
            onChange={(role) => assignRole(column.id, role)}
          />
        </Card>
      </Sheet>
    );
  return (
    <Sheet title="Columns" onClose={onClose}>
      <Text color="muted">{getBaseName(table.file)}</Text>
      <ListGroup>
        {table.columns.map((tableColumn) => (
          <ListRow
            key={tableColumn.id}
            title={tableColumn.heading}
            subtitle={tableColumn.example.slice(0, MAX_EXAMPLE_LENGTH)}
            value={roles[tableColumn.role].label}
            onPress={() => setColumn(tableColumn)}
          />
        ))}
      </ListGroup>
      <Button label="Done" onPress={onClose} />
      <Button label="Leave this table out" variant="quiet" onPress={ignoreTable} />
    </Sheet>
  );
}

/** Lists the column roles of `tables` and lets the user reassign them. */
export function TableList({ tables, onAssign }: Props): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const openTable = tables.find(({ id }) => id === openId);
  return (
    <>
      <ShortList
        title="Columns"
        items={[...tables].sort((a, b) => Math.sign(b.rowsRead) - Math.sign(a.rowsRead))}
        renderItem={(table) => (
          <ListRow
            title={getBaseName(table.file)}
            subtitle={describeColumns(table)}
            onPress={() => setOpenId(table.id)}
          />
        )}
      />
      {openTable && (
        <ColumnsSheet table={openTable} onAssign={onAssign} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
