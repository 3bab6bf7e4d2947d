export { WarehouseTabScreen as default } from '../../../features/warehouse/WarehouseTabScreen.tsx';
