import type { Kysely } from 'kysely';
import type { AccountTables } from '../features/accounts/tables.ts';
import type { AirportTables } from '../features/airports/tables.ts';
import type { AlertTables } from '../features/alerts/tables.ts';
import type { AssetTables } from '../features/assets/tables.ts';
import type { CategoryTables } from '../features/categories/tables.ts';
import type { CommentTables } from '../features/comments/tables.ts';
import type { CustomFieldTables } from '../features/customFields/tables.ts';
import type { DirectoryTables } from '../features/directory/tables.ts';
import type { DiscrepancyTables } from '../features/discrepancies/tables.ts';
import type { FodTables } from '../features/fod/tables.ts';
import type { HazardTables } from '../features/hazards/tables.ts';
import type { InspectionTables } from '../features/inspections/tables.ts';
import type { LightingTables } from '../features/lighting/tables.ts';
import type { MailTables } from '../features/mail/tables.ts';
import type { MaintenanceTables } from '../features/maintenance/tables.ts';
import type { MapTables } from '../features/map/tables.ts';
import type { MediaTables } from '../features/media/tables.ts';
import type { MemberTables } from '../features/members/tables.ts';
import type { NotamTables } from '../features/notams/tables.ts';
import type { ReadinessTables } from '../features/readiness/tables.ts';
import type { RecordTables } from '../features/records/tables.ts';
import type { RecordsExportTables } from '../features/recordsExport/tables.ts';
import type { ReviewPolicyTables } from '../features/reviewPolicies/tables.ts';
import type { ScheduleTables } from '../features/schedules/tables.ts';
import type { SpeciesTables } from '../features/species/tables.ts';
import type { TaskTables } from '../features/tasks/tables.ts';
import type { TemplateTables } from '../features/templates/tables.ts';
import type { TerminalMapTables } from '../features/terminalMaps/tables.ts';
import type { WarehouseTables } from '../features/warehouse/tables.ts';
import type { WildlifeTables } from '../features/wildlife/tables.ts';
import type { WorkOrderTables } from '../features/workOrders/tables.ts';

export interface Tables
  extends
    AccountTables,
    ReviewPolicyTables,
    RecordsExportTables,
    ReadinessTables,
    LightingTables,
    NotamTables,
    DirectoryTables,
    FodTables,
    HazardTables,
    SpeciesTables,
    WildlifeTables,
    TerminalMapTables,
    CustomFieldTables,
    ScheduleTables,
    WarehouseTables,
    MapTables,
    MediaTables,
    AirportTables,
    AlertTables,
    AssetTables,
    CategoryTables,
    CommentTables,
    DiscrepancyTables,
    InspectionTables,
    MailTables,
    MaintenanceTables,
    MemberTables,
    RecordTables,
    TaskTables,
    TemplateTables,
    WorkOrderTables {}

export type Database = Kysely<Tables>;

/** The tables created with `like record_columns`. */
export type RecordTableName = {
  [Name in keyof Tables]: Tables[Name] extends { id: unknown; version: unknown; airportId: string }
    ? Name
    : never;
}[keyof Tables];
