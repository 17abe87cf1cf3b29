import { deferred } from '@/components/deferred/deferred';
import { useContactSheet } from '@/stores/contact';

const OpenContactSheet = deferred((all) => all.OpenContactSheet);

/** Mounted once for a signed-in account. */
export function ContactSheets() {
  const current = useContactSheet((sheets) => sheets.current);
  return current && <OpenContactSheet current={current} />;
}
