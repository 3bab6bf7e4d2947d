export { WorkOrderListScreen as default } from '../../../features/workOrders/WorkOrderListScreen.tsx';
