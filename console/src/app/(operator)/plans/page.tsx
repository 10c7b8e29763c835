export { PlansPage as default } from '../../../components/plans/PlansPage';

export const metadata = { title: 'Plans' };
