import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { UserText } from './UserText';

export interface DetailRow {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined;
}

export function DetailTable({ rows }: { rows: DetailRow[] }) {
  const filledRows = rows.flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  return (
    <View>
      {filledRows.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={clsx(
            'min-h-11 flex-row items-center gap-4 border-border py-2',
            index > 0 && 'border-t',
          )}
        >
          <Text color="muted" className="max-w-[55%]">
            {label}
          </Text>
          <UserText weight="semibold" align="end" className="flex-1">
            {value}
          </UserText>
        </View>
      ))}
    </View>
  );
}
