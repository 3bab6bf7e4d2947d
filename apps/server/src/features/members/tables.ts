import type { Member } from '@airfield/domain/members/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface MemberTables {
  members: RecordTable<Omit<Member, 'name'>, 'isActive'>;
}
