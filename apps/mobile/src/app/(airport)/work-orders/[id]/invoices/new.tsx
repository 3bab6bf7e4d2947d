export { NewInvoiceScreen as default } from '../../../../../features/workOrders/NewInvoiceScreen.tsx';
