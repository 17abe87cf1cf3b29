import { everyoneOn, type CastRole, type PipelineRow } from '@callboard/contract';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { MAX_FACES, useWholeList } from '@/hooks/useExports';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { useLanguageName } from '@/hooks/useReference';
import { formatCount } from '@/lib/format';
import { facesAmong, facesPaper } from './faces';
import { PrintSheet } from './PrintSheet';

export const PRINT_FACES = 'Print a sheet of faces';

interface Closing {
  onClose: () => void;
}

interface Props extends Closing {
  rows: PipelineRow[];
  isCast?: boolean;
  /** Shown when the rows hold no face. */
  children?: ReactNode;
}

const NOBODY = <Text className="text-muted">There is nobody to print here.</Text>;

export function FacesSheet({ rows, isCast, children = NOBODY, onClose }: Props) {
  const languageName = useLanguageName();
  const paper = facesAmong(rows).length > 0 ? facesPaper(rows, languageName, isCast) : undefined;
  return (
    <PrintSheet title={PRINT_FACES} {...{ paper, onClose }}>
      {children}
    </PrintSheet>
  );
}

export function CastFacesSheet({ roles, onClose }: Closing & { roles: CastRole[] }) {
  return <FacesSheet rows={everyoneOn(roles)} isCast onClose={onClose} />;
}

export function ListFacesSheet({ filters, onClose }: Closing & { filters: PipelineFilters }) {
  const query = useWholeList(filters);
  return (
    <FacesSheet rows={query.data?.items ?? []} onClose={onClose}>
      <QueryState query={query} skeleton={null}>
        {({ total }) =>
          total > MAX_FACES ? (
            <Text className="text-muted">
              {`This list has ${formatCount(total)} people, and a sheet holds ${MAX_FACES}. Choose a role, a stage or a rating first.`}
            </Text>
          ) : (
            NOBODY
          )
        }
      </QueryState>
    </FacesSheet>
  );
}
