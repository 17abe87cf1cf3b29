import { ContactSheets } from '@/components/contact/ContactSheets';

export function LiveUpdates() {
  return <ContactSheets />;
}
