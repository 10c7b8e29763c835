export { StaffPage as default } from '../../../components/staff/StaffPage';

export const metadata = { title: 'Staff' };
