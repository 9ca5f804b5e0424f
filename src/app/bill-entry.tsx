export { BillEntryScreen as default } from '@/features/bill-entry/bill-entry-screen';
