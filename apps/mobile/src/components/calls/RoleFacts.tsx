import type { RoleInput } from '@callboard/contract';
import { Facts } from '@/components/ui/Facts';
import { useRoleFacts } from './useRoleFacts';

export const RoleFacts = ({ role }: { role: RoleInput }) => <Facts facts={useRoleFacts(role)} />;
