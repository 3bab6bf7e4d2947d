import type { Member } from '@airfield/domain/members/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type MemberRow = Omit<Member, 'name' | 'email' | 'isInvited'>;

export interface MemberTables {
  members: RecordTable<MemberRow, 'isActive'>;
}
