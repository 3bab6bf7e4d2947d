-- A member's id is their user id, so (airport_id, user id) columns can reference this table.
create table members (
  like record_columns including all,
  role member_role not null,
  scopes text[] not null check (scopes <@ '{airfield,non_airfield}'),
  is_active boolean not null default true,
  foreign key (id) references users
);
create index on members (id);
call track_record_table('members', 'member');

create function get_member_ids(target_airport_id uuid, roles member_role[]) returns uuid[] language sql stable
return array(select id from members where airport_id = target_airport_id and role = any(roles));

create function exclude_role(target_airport_id uuid, member_ids uuid[], excluded_role member_role)
returns uuid[] language sql stable
return array(select id from members where airport_id = target_airport_id and id = any(member_ids) and role <> excluded_role);

create function get_approver_ids(target_airport_id uuid) returns uuid[] language sql stable
return get_member_ids(target_airport_id, '{manager,supervisor}');
