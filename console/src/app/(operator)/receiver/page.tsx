export { ReceiverPage as default } from '../../../components/receiver/ReceiverPage';

export const metadata = { title: 'Alarm receiver' };
