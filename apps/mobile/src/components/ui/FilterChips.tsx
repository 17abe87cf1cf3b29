import { router } from 'expo-router';
import { View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { Chip, ChipRow } from './Chip';
import { statusName } from './StatusBadge';

interface Filter {
  value: string | undefined;
  label: string;
  count?: number;
}

/** "All" and then each status, with counts where the list has them. */
export function statusFilters<Status extends string>(
  statuses: readonly Status[],
  counts?: Record<Status, number>,
): Filter[] {
  const total = counts && statuses.reduce((sum, status) => sum + counts[status], 0);
  return [
    { value: undefined, label: 'All', count: total },
    ...statuses.map((status) => ({
      value: status,
      label: statusName(status),
      count: counts?.[status],
    })),
  ];
}

interface Props {
  label: string;
  /** The route parameter that holds the choice. */
  param: string;
  value: string | undefined;
  filters: Filter[];
}

export function FilterChips({ label, param, value, filters }: Props) {
  // A mouse cannot scroll sideways, so wide screens wrap.
  const { wide } = useBreakpoint();
  return (
    <View role="radiogroup" aria-label={label} className="px-5 pb-2 md:px-10">
      <ChipRow scroll={!wide}>
        {filters.map((filter) => (
          <Chip
            key={filter.value ?? ''}
            role="radio"
            label={filter.label}
            count={filter.count}
            selected={filter.value === value}
            onPress={() => router.setParams({ [param]: filter.value, open: undefined })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
