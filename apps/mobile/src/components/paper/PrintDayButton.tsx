import type { RunningOrder } from '@callboard/contract';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { PrintSheet } from './PrintSheet';
import { runningOrderPaper } from './running-order';

const LABEL = 'Print the running order';

export function PrintDayButton({ date, day }: { date: string; day: RunningOrder | undefined }) {
  const [open, setOpen] = useState(false);
  if (!day?.slots.length) return null;
  const paper = runningOrderPaper(date, day);
  return (
    <>
      <IconButton icon={Printer} label={LABEL} onPress={() => setOpen(true)} />
      {open && <PrintSheet title={LABEL} paper={paper} onClose={() => setOpen(false)} />}
    </>
  );
}
