export { CasePage as default } from '../../components/case/CasePage';

export const metadata = { title: 'Case' };
