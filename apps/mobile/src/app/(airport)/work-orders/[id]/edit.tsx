export { EditWorkOrderScreen as default } from '../../../../features/workOrders/EditWorkOrderScreen.tsx';
