import dayjs from 'dayjs';
import Download from 'lucide-react-native/icons/download';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { exportList } from '@/hooks/useExports';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useWrite } from '@/hooks/useWrite';

export const EXPORT_LIST = 'Export to a spreadsheet';

export function ExportSheet({
  filters,
  onClose,
}: {
  filters: PipelineFilters;
  onClose: () => void;
}) {
  const title = `${useScopeTitle(filters) ?? 'Pipeline'} ${dayjs().format('YYYY-MM-DD')}`;
  const { run, pending } = useWrite(exportList, { onSuccess: onClose });
  return (
    <Sheet
      title={EXPORT_LIST}
      onClose={onClose}
      footer={
        <WriteButton
          label="Export CSV"
          icon={Download}
          loading={pending}
          onPress={() => run({ title, filters })}
        />
      }
    >
      <Text className="text-muted">
        Everyone on this list, as it is filtered and sorted. The file holds your private notes and
        ratings.
      </Text>
    </Sheet>
  );
}
