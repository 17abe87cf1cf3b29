import { deferred, useDeferredScript } from '@/components/deferred/deferred';
import { Sheet } from '@/components/ui/Sheet';
import { useContactSheet } from '@/stores/contact';

const close = () => useContactSheet.setState({ current: null });

const OpenContactSheet = deferred(
  (all) => all.OpenContactSheet,
  ({ children }) => (
    <Sheet title="Opening" onClose={close}>
      {children}
    </Sheet>
  ),
);

/** Mounted once for a signed-in account. */
export function ContactSheets() {
  useDeferredScript();
  const current = useContactSheet((sheets) => sheets.current);
  return current && <OpenContactSheet current={current} />;
}
